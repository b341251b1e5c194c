import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@infrastructure/device/device-services';
import { createBackendServices } from '@infrastructure/firebase/backend-services';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { readFirebaseSettings } from '@infrastructure/firebase/firebase-settings';
import { createApp } from '@presentation/bootstrap/create-app';

const device = createDeviceServices();
const backend = createBackendServices(createFirebaseClient(readFirebaseSettings()), device.connectivity);

registerRootComponent(createApp({ ...device, ...backend }));

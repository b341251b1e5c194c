import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@infrastructure/device/device-services';
import { createBackendServices } from '@infrastructure/firebase/backend-services';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createFileCache } from '@infrastructure/storage/file-cache';
import { createApp } from '@presentation/bootstrap/create-app';

import { connectEmulators, EMULATOR_OPTIONS } from './client/connect-emulators';
import { createLocalMediaStore } from './client/local-media-store';
import { LOOPBACK_HOST } from './ports';

const client = createFirebaseClient(EMULATOR_OPTIONS);
connectEmulators(client, process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST);

const device = createDeviceServices();
const backend = createBackendServices(client, device.connectivity);
const mediaStore = process.env.EXPO_PUBLIC_DEV_LOCAL_MEDIA
  ? createLocalMediaStore(createFileCache('local-media'))
  : backend.mediaStore;

registerRootComponent(createApp({ ...device, ...backend, mediaStore }));

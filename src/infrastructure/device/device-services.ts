import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { LOCALES, type Locale } from '@domain/account/locale';
import type { DeviceServices } from '@domain/app-services';

import { createConnectivity } from './connectivity';
import { filePicker } from './file-picker';
import { imageSource } from './image-source';
import { linkGateway } from './link-gateway';
import { createFileCache } from '../storage/file-cache';
import { createKeyValueStore } from '../storage/key-value-store';

/** Returns the first of the user's preferred languages that the app speaks. */
function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) => LOCALES.filter((code) => code === languageCode));
  return supportedLocales[0] ?? 'en';
}

export function createDeviceServices(): DeviceServices {
  return {
    storage: createKeyValueStore(),
    fileCache: createFileCache('photos'),
    connectivity: createConnectivity(),
    deviceClock: { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    imageSource,
    filePicker,
    links: linkGateway,
    deviceLocale: getDeviceLocale(),
    createId: randomUUID,
  };
}

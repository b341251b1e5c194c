import type { AccountDirectory, AuthGateway } from './account/account-ports';
import type { Locale } from './account/locale';
import type { Connectivity, DeviceClock, FilePicker, LinkGateway } from './device/device-ports';
import type { KeyValueStore } from './device/key-value-store';
import type { FileCache, ImageSource } from './media/image-ports';
import type { MediaStore } from './media/media-store';
import type { ServerApi } from './server/server-api';
import type { RemoteDatabase, SyncScope } from './sync/remote-database';

export interface DeviceServices {
  storage: KeyValueStore;
  fileCache: FileCache;
  connectivity: Connectivity;
  deviceClock: DeviceClock;
  imageSource: ImageSource;
  filePicker: FilePicker;
  links: LinkGateway;
  deviceLocale: Locale;
  /** Returns a random UUID. */
  createId(): string;
}

export interface BackendServices {
  auth: AuthGateway;
  directory: AccountDirectory;
  serverApi: ServerApi;
  mediaStore: MediaStore;
  openRemoteDatabase(scope: SyncScope): RemoteDatabase;
}

/** Everything that an entry point hands to the app. */
export type AppServices = DeviceServices & BackendServices;

import type { Unsubscribe } from '@core/async';
import type { Result } from '@core/result';
import type { ByteSource } from '@domain/media/media-store';

export interface Connectivity {
  /** What the operating system reports. True does not prove that requests get through. */
  isOnline(): boolean;
  /** Calls `listener` when the network changes and when the app returns to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface DeviceClock {
  /** Epoch milliseconds as the device's settings have them, which may be wrong or change. */
  getWallTime(): number;
  /** Milliseconds from an arbitrary origin, unaffected by the device's settings. */
  getMonotonicTime(): number;
}

export type IncomingLink = { kind: 'opened_url'; url: string } | { kind: 'shared_text'; text: string };

export interface LinkGateway {
  /** Reports what the app was started with and whatever reaches it later. Resolves once the former is reported. */
  watchIncomingLinks(listener: (link: IncomingLink) => void): Promise<void>;
  /** Opens the system's share sheet, or copies `message` where there is none. */
  shareText(message: string): Promise<Result<'shared' | 'copied'>>;
}

export interface PickedFile extends ByteSource {
  name: string;
  /** Deletes the copy that was made for reading. */
  discardCopy(): void;
}

export interface FilePicker {
  /** Fails with `cancelled` when the user picks nothing. */
  pickFile(): Promise<Result<PickedFile>>;
}

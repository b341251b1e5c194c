import { emitUrl } from './system-events';

let latestUrl: string | null = null;
let sharedTexts: string[] = [];

export const linkingModule = {
  getLinkingURL: () => latestUrl,
  clearInitialURL() {
    latestUrl = null;
  },
};

export const sharingModule = {
  getSharedPayloads: () => sharedTexts.map((value) => ({ value, shareType: 'text', mimeType: 'text/plain' })),
  clearSharedPayloads() {
    sharedTexts = [];
  },
};

/** Hands `url` to the app without a `url` event, as the start of a process or of an Android activity does. */
export function setLaunchUrl(url: string): void {
  latestUrl = url;
}

export function openUrl(url: string): void {
  setLaunchUrl(url);
  emitUrl(url);
}

export function shareText(text: string): void {
  sharedTexts = [text];
  emitUrl('korbello://expo-sharing');
}

export function resetIncomingLinks(): void {
  linkingModule.clearInitialURL();
  sharingModule.clearSharedPayloads();
}

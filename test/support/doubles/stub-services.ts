import { createFailure } from '@core/result';
import type { AppServices } from '@domain/app-services';

const failCall = async () => createFailure('unexpected', 'A stubbed service was called');

/** The services that sync and the shopping list do not use. */
export const STUB_SERVICES = {
  fileCache: {
    getUri: async () => null,
    readFile: async () => null,
    writeFile: async () => {},
    removeFile: async () => {},
    listPaths: async () => [],
  },
  imageSource: { pickImages: failCall, compressImage: failCall },
  filePicker: { pickFile: failCall },
  links: { watchIncomingLinks: async () => {}, shareText: failCall },
  serverApi: { callFunction: failCall },
  mediaStore: { put: failCall, get: failCall, remove: failCall },
} satisfies Partial<AppServices>;

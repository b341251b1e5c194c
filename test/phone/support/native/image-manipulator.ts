import { File, Paths } from 'expo-file-system';

interface ImageSize {
  width: number;
  height: number;
}

/** A fake image file holds, as JSON, every size that the image has had. */
export function writeImageFile(...sizes: ImageSize[]): File {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  file.write(JSON.stringify(sizes));
  return file;
}

export function decodeImageSizes(bytes: Uint8Array): [ImageSize, ...ImageSize[]] {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** The contexts and images whose native memory has not been released. */
export const retainedObjects = new Set<object>();

function retainObject<Members extends object>(members: Members) {
  retainedObjects.add(members);
  return { ...members, release: () => retainedObjects.delete(members) };
}

function createContext(uri: string) {
  const requestedSizes: Partial<ImageSize>[] = [];

  return retainObject({
    resize: (size: Partial<ImageSize>) => requestedSizes.push(size),

    async renderAsync() {
      const [original] = decodeImageSizes(await new File(uri).bytes());
      const resizedSizes = requestedSizes.map(({ width, height = original.height }) => {
        const scale = width ? width / original.width : height / original.height;
        return { width: Math.round(original.width * scale), height: Math.round(original.height * scale) };
      });
      return retainObject({
        ...(resizedSizes.at(-1) ?? original),
        saveAsync: async () => ({ uri: writeImageFile(original, ...resizedSizes).uri }),
      });
    },
  });
}

export const imageManipulatorModule = { ImageManipulator: { manipulate: createContext }, SaveFormat: { JPEG: 'jpeg' } };

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { FailureError, toFailure, type Failure } from '@core/failure';
import { captureResult } from '@core/result';
import type { ImageSource } from '@domain/media/image-ports';
import { MAX_IMAGE_BYTES } from '@domain/media/media-path';

import { consumeTemporaryFile } from './temporary-file';

const JPEG_QUALITY = 0.85;

function toImageFailure(error: unknown): Failure {
  return error instanceof FailureError ? toFailure(error) : { code: 'image_invalid', detail: String(error) };
}

async function launchCamera() {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) throw new FailureError('camera_denied', `The camera permission is ${permission.status}`);
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** The system's photo picker needs no permission. */
function launchLibrary(maxCount: number) {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/** Android's bilinear filter skips pixels when it shrinks by more than half, which breaks up small print. */
function listResizeSteps(edgePx: number, targetEdgePx: number): number[] {
  if (edgePx <= targetEdgePx) return [];
  return Platform.OS === 'android' ? [...listResizeSteps(edgePx, targetEdgePx * 2), targetEdgePx] : [targetEdgePx];
}

/** Every platform applies the EXIF orientation on loading, and the saved JPEG has no location data. */
async function compressImage(uri: string, maxEdgePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  // Decoded photos take tens of megabytes of native memory, so they are not left to the garbage collector.
  original.release();

  for (const edgePx of listResizeSteps(Math.max(width, height), maxEdgePx)) {
    context.resize(width >= height ? { width: edgePx } : { height: edgePx });
  }
  const resized = await context.renderAsync().finally(() => context.release());
  const savedImage = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => resized.release());

  const bytes = await consumeTemporaryFile(savedImage.uri);
  if (bytes.length > MAX_IMAGE_BYTES) throw new FailureError('image_too_large', `The JPEG has ${bytes.length} bytes`);
  return bytes;
}

export const imageSource: ImageSource = {
  pickImages: (origin, maxCount) =>
    captureResult(async () => {
      const result = origin === 'camera' ? await launchCamera() : await launchLibrary(maxCount);
      if (result.canceled) throw new FailureError('cancelled', 'The user closed the image picker');
      // A browser lets the user pick any file, and reports a width of 0 for one that it cannot decode.
      if (Platform.OS === 'web' && result.assets.some((asset) => asset.width === 0)) {
        throw new FailureError('image_invalid', 'A picked file could not be decoded');
      }
      return result.assets.map((asset) => asset.uri);
    }, toImageFailure),
  compressImage: (uri, maxEdgePx) => captureResult(() => compressImage(uri, maxEdgePx), toImageFailure),
};

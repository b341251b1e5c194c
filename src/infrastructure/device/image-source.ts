import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { FailureError, toFailure, type Failure } from '@core/failure';
import { captureResult } from '@core/result';
import type { ImageSource } from '@domain/media/image-ports';
import { MAX_IMAGE_BYTES } from '@domain/media/media-path';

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

async function compressImage(uri: string, maxEdgePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePx) {
    context.resize(original.width >= original.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  const { base64 = '' } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  // Decoded photos take tens of megabytes of native memory, which the garbage collector does not see.
  for (const nativeObject of [resized, original, context]) nativeObject.release();

  const bytes = toByteArray(base64);
  if (bytes.length > MAX_IMAGE_BYTES) throw new FailureError('image_too_large', `The JPEG has ${bytes.length} bytes`);
  return bytes;
}

export const imageSource: ImageSource = {
  pickImages: (origin, maxCount) =>
    captureResult(async () => {
      const result = origin === 'camera' ? await launchCamera() : await launchLibrary(maxCount);
      if (result.canceled) throw new FailureError('cancelled', 'The user closed the image picker');
      return result.assets.map((asset) => asset.uri);
    }, toImageFailure),
  compressImage: (uri, maxEdgePx) => captureResult(() => compressImage(uri, maxEdgePx), toImageFailure),
};

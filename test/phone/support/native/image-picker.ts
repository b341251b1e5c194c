import { PermissionStatus } from 'expo';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { writeImageFile } from './image-manipulator';

const PHOTO_SIZE = { width: 4000, height: 3000 };

export function setCameraPermission(isGranted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({
    status: isGranted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
    granted: isGranted,
    canAskAgain: false,
    expires: 'never',
  });
}

/** Sets how many photos the camera and the library return, and returns their URIs. With 0, the user cancels. */
export function setPickedPhotoCount(count: number): string[] {
  const assets = Array.from({ length: count }, () => ({ ...PHOTO_SIZE, uri: writeImageFile(PHOTO_SIZE).uri }));
  const result = count > 0 ? ({ canceled: false, assets } as const) : ({ canceled: true, assets: null } as const);
  jest.mocked(launchCameraAsync).mockResolvedValue(result);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  return assets.map((asset) => asset.uri);
}

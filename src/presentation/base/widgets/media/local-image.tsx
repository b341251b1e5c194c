import { Image, type ImageProps } from 'expo-image';

/** Shows a file on this device. The default disk cache would keep a second copy that outlives a sign-out. */
export function LocalImage({ uri, ...props }: Omit<ImageProps, 'source'> & { uri: string }) {
  return <Image {...props} source={{ uri }} cachePolicy="memory" />;
}

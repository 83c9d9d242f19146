import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useMediaSource } from '@/hooks/useMediaSource';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'style'> {
  /** Relative to the server. */
  url: string;
}

/** Fills its parent. */
export function RemoteImage({ url, ...imageProps }: RemoteImageProps) {
  const source = useMediaSource(url);
  return (
    <Image source={source} recyclingKey={url} style={StyleSheet.absoluteFill} {...imageProps} />
  );
}

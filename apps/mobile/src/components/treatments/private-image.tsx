import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PrivateImageProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  /** From `useFileUri` or `usePhotoUri`. */
  uri: string;
}

/** Fills its parent with a guest's picture, which never reaches the image cache on disk. */
export function PrivateImage({ uri, ...rest }: PrivateImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      accessibilityLabel=""
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}

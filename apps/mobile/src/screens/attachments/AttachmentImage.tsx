import type { ReactElement } from 'react';
import { Image, type ImageProps, StyleSheet, View } from 'react-native';

interface AttachmentImageProps extends Pick<ImageProps, 'resizeMultiplier' | 'onError'> {
  /** A base64 JPEG. */
  thumbnail?: string;
  /** The full picture, which covers the thumbnail once it is loaded. */
  uri?: string;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent, which carries the accessibility label. */
export function AttachmentImage({
  thumbnail,
  uri,
  resizeMode,
  ...props
}: AttachmentImageProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {thumbnail !== undefined && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${thumbnail}` }}
          resizeMode={resizeMode}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri !== undefined && (
        <Image
          {...props}
          testID="full-image"
          source={{ uri }}
          resizeMode={resizeMode}
          // Android then decodes at the view's size instead of the camera's.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

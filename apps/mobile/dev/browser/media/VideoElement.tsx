import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface VideoElementProps extends Omit<ComponentProps<'video'>, 'style'> {
  style: StyleProp<ViewStyle>;
  objectFit: 'contain' | 'cover';
  isMirrored?: boolean;
}

export function VideoElement({
  style,
  objectFit,
  isMirrored,
  ...props
}: VideoElementProps): ReactElement {
  const scale = isMirrored ? '-1 1' : undefined;
  return (
    <View aria-hidden style={[style, { pointerEvents: 'none' }]}>
      <video
        {...props}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit, scale }}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AVATAR_RADIUS_RATIO, themes } from '../theme';
import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.44;

interface AvatarProps {
  name: string;
  /** A JPEG in base64. */
  photo?: string | null;
  size?: number;
  /** The user's own avatar has the accent colour. */
  isOwn?: boolean;
}

/** Decorative: the name is always shown or labelled beside it. */
export function Avatar({ name, photo, size = 40, isOwn = false }: AvatarProps): ReactElement {
  const { colors } = themes.brand;
  const [initial = ''] = Array.from(name.trim());
  const shape = { width: size, height: size, borderRadius: size * AVATAR_RADIUS_RATIO };
  const fontSize = size * INITIAL_SIZE_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.avatar, shape, { backgroundColor: isOwn ? colors.accent : colors.partner }]}
    >
      {photo ? (
        <Image source={{ uri: `data:image/jpeg;base64,${photo}` }} style={shape} />
      ) : (
        <Text
          weight={600}
          allowFontScaling={false}
          style={{
            fontSize,
            lineHeight: fontSize * 1.4,
            color: isOwn ? colors.onAccent : colors.textPrimary,
          }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

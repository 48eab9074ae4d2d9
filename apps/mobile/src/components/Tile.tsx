import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_RADIUS_RATIO, useTheme, type ColorName } from '../theme';

interface TileProps {
  size: number;
  color?: ColorName;
  /** Defaults to the shape of an avatar. */
  radius?: number;
  children: ReactNode;
}

/** A filled square with an icon at its centre. */
export function Tile({
  size,
  color = 'surface',
  radius = size * AVATAR_RADIUS_RATIO,
  children,
}: TileProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutDirection } from '../hooks/use-localization';
import { ICON_STROKE_WIDTH, iconSizes, useTheme, type ColorName } from '../theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout. For arrows and chevrons. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = iconSizes.lg,
  color = 'textPrimary',
  isDirectional = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

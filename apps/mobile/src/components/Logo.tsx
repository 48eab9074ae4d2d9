import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme';

export const LOGO_PATHS = {
  partner: 'M0 0V-40H40A20 20 0 0 1 40 0Z',
  own: 'M0 0V-40A20 20 0 0 1 40 -40V0Z',
  overlap: 'M0 0V-40H40V0Z',
} as const;

const HEIGHT_RATIO = 0.86;

/** The coordinate system of `LOGO_PATHS`, `size` points wide. */
export function LogoCanvas({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="-50 -84 100 86">
        <G transform="rotate(-45)">{children}</G>
      </Svg>
    </View>
  );
}

interface LogoProps {
  size?: number;
  /** Draws the partner's half as a dashed outline. */
  isWaiting?: boolean;
}

export function Logo({ size = 80, isWaiting = false }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LogoCanvas size={size}>
      {isWaiting ? (
        <Path
          d={LOGO_PATHS.partner}
          fill="none"
          stroke={colors.textSecondary}
          strokeDasharray="3 3"
        />
      ) : (
        <Path d={LOGO_PATHS.partner} fill={colors.textPrimary} />
      )}
      <Path d={LOGO_PATHS.own} fill={colors.accent} />
      {!isWaiting && <Path d={LOGO_PATHS.overlap} fill={colors.logoOverlap} />}
    </LogoCanvas>
  );
}

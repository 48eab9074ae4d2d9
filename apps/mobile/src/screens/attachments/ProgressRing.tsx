import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, useTheme } from '../../theme';

const STROKE_WIDTH = 2.5;
/** A transfer that has not started still shows where the ring begins. */
const MIN_PERCENT = 3;

interface ProgressRingProps {
  percent: number;
  size: number;
  color: ColorName;
}

/** Drawn over its parent, which centres its children. */
export function ProgressRing({ percent, size, color }: ProgressRingProps): ReactElement {
  const stroke = useTheme().colors[color];
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * Math.max(MIN_PERCENT, percent)) / 100;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', stroke };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} strokeWidth={STROKE_WIDTH} strokeOpacity={0.25} />
        <Circle
          {...circle}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[arcLength, circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

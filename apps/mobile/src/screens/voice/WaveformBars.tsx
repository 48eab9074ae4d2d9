import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LEVEL } from '../../attachments/voice/waveform';
import { radii, useTheme } from '../../theme';
import type { ContentColors } from '../attachments/content-props';

const BAR_WIDTH = 3;
const BAR_MARGIN = 1;
const MAX_BAR_HEIGHT = 26;

interface WaveformBarsProps {
  /** One for each bar. */
  levels: readonly number[];
  playedFraction: number;
  colors: ContentColors;
}

export function countBars(width: number): number {
  return Math.floor(width / (BAR_WIDTH + 2 * BAR_MARGIN));
}

/** The children of a row. */
export function WaveformBars({ levels, playedFraction, colors }: WaveformBarsProps): ReactElement {
  const palette = useTheme().colors;
  return (
    <>
      {levels.map((level, index) => {
        const isPlayed = index < playedFraction * levels.length;
        const height = Math.max(BAR_WIDTH, (level / MAX_LEVEL) * MAX_BAR_HEIGHT);
        const backgroundColor = palette[isPlayed ? colors.accent : colors.secondary];
        return (
          <View
            key={index}
            style={[styles.bar, !isPlayed && styles.unplayed, { height, backgroundColor }]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: BAR_WIDTH, marginHorizontal: BAR_MARGIN, borderRadius: radii.full },
  unplayed: { opacity: 0.6 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by the screen reader. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fraction = Math.min(1, Math.max(0, progress));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { flexGrow: fraction }]} />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 3,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.full, backgroundColor: colors.textAccent },
}));

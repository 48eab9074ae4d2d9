import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useLayoutDirection } from '../hooks/use-localization';
import { useServices } from '../hooks/use-services';
import { createThemedStyles, durations, radii } from '../theme';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;
const TRACK_BORDER_WIDTH = 1;

/** Only the drawing. The row is the control, so the screen reader meets one switch, not two. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const travel = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: durations.press }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'description' | 'icon' | 'disabled' | 'hasBorder' | 'errorText'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { haptics } = useServices().platform;

  function handlePress(): void {
    haptics.playEffect('selection');
    onChange(!isOn);
  }

  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={handlePress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH),
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));

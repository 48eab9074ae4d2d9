import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components';
import { useLayoutDirection, useServices } from '../../../hooks';
import { durations, iconSizes, spacing } from '../../../theme';

const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 12;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;

function ReplyHint({ distance }: { distance: SharedValue<number> }): ReactElement {
  const style = useAnimatedStyle(() => {
    const progress = Math.min(1, distance.get() / REPLY_DISTANCE);
    return { opacity: progress, transform: [{ scale: progress }] };
  });
  return (
    <Animated.View style={[styles.hint, style]}>
      <Icon icon={Reply} isDirectional size={iconSizes.md} color="textAccent" />
    </Animated.View>
  );
}

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a drag in the reading direction, and replies when it is released far enough. */
export function SwipeToReply({
  isEnabled,
  onReply,
  style,
  children,
}: SwipeToReplyProps): ReactElement {
  const { haptics } = useServices().platform;
  const sign = useLayoutDirection() === 'rtl' ? -1 : 1;
  const distance = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);
  const playHaptic = (): void => haptics.playEffect('selection');

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: sign * ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onActivate: () => {
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: ({ translationX }) => {
      const nextDistance = clamp(sign * translationX, 0, MAX_DISTANCE);
      if (distance.get() < REPLY_DISTANCE && nextDistance >= REPLY_DISTANCE)
        scheduleOnRN(playHaptic);
      distance.set(nextDistance);
    },
    onDeactivate: ({ canceled }) => {
      if (!canceled && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: durations.fade }));
      scheduleOnRN(setIsDragging, false);
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * distance.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, dragStyle]}>
        {isDragging && <ReplyHint distance={distance} />}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, bottom: 0, start: -spacing.xxl, justifyContent: 'center' },
});

import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useChat, useServices } from '../../../hooks';

const DURATION_MS = 700;
/** The progress at which the bubble is invisible and its space starts to collapse. */
const COLLAPSE_START = 0.6;

interface ExpiryAnimationProps {
  expireAt: number | null;
  children: ReactNode;
}

/** Fades, shrinks and collapses. It ends at `expireAt`, so no content outlives its deadline. */
export function ExpiryAnimation({ expireAt, children }: ExpiryAnimationProps): ReactElement {
  const { clock } = useServices().platform;
  const { serverClock } = useChat().conversation;
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const progress = useSharedValue(0);
  const contentHeight = useSharedValue(0);

  useEffect(() => {
    if (expireAt === null) return;
    function startAnimation(): void {
      contentRef.current?.measure((_x, _y, _width, height) => contentHeight.set(height));
      progress.set(withTiming(1, { duration: DURATION_MS }));
    }
    const delayMs = Math.max(0, expireAt - DURATION_MS - serverClock.getTime());
    const cancelTimer = clock.setTimer(startAnimation, delayMs);
    return () => {
      cancelTimer();
      // The list reuses this component for another message.
      progress.set(0);
    };
  }, [expireAt, clock, serverClock, progress, contentHeight]);

  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, COLLAPSE_START, 1], [1, 0, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, 0.85]) }],
    marginBottom: interpolate(progress.get(), [0, COLLAPSE_START, 1], [0, 0, -contentHeight.get()]),
  }));

  return (
    <Animated.View style={style}>
      <View ref={contentRef}>{children}</View>
    </Animated.View>
  );
}

import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayoutDirection } from '../../hooks';

export const HOLD_DELAY_MS = 200;
export const CANCEL_DISTANCE = 120;
export const LOCK_DISTANCE = 72;

/** `locked` is a slide up, or a touch that the system took away. Both keep the recording. */
export type HoldOutcome = 'released' | 'cancelled' | 'locked';

export interface HoldGesture {
  gesture: PanGesture;
  /** How far the finger has slid towards cancelling (`x`) and towards locking (`y`). */
  offset: SharedValue<{ x: number; y: number }>;
}

export function useHoldGesture(
  onStart: () => void,
  onEnd: (outcome: HoldOutcome) => void,
): HoldGesture {
  const cancelSign = useLayoutDirection() === 'rtl' ? 1 : -1;
  const offset = useSharedValue({ x: 0, y: 0 });
  const isHolding = useSharedValue(false);

  function endHold(outcome: HoldOutcome): void {
    'worklet';
    if (isHolding.get()) scheduleOnRN(onEnd, outcome);
    isHolding.set(false);
  }

  const gesture = usePanGesture({
    activateAfterLongPress: HOLD_DELAY_MS,
    onActivate: () => {
      offset.set({ x: 0, y: 0 });
      isHolding.set(true);
      scheduleOnRN(onStart);
    },
    onUpdate: ({ translationX, translationY }) => {
      const cancelDistance = Math.max(0, translationX * cancelSign);
      offset.set({ x: cancelDistance * cancelSign, y: Math.min(0, translationY) });
      if (-translationY >= LOCK_DISTANCE) endHold('locked');
      else if (cancelDistance >= CANCEL_DISTANCE) endHold('cancelled');
    },
    onDeactivate: ({ canceled }) => {
      endHold(canceled ? 'locked' : 'released');
    },
  });
  return { gesture, offset };
}

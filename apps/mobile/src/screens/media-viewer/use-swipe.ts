import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../theme';
import type { Zoom } from './use-zoom';

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 140;
/** The fraction of a page that a swipe must cover. */
const PAGE_THRESHOLD = 0.35;
/** A fling counts as far as it would travel in this time. */
const PROJECTION_SEC = 0.2;
const EDGE_RESISTANCE = 0.25;
const TIMING = { duration: durations.sheet };

interface SwipeOptions {
  zoom: Zoom;
  /** The distance from one page to the next newer one. Negative in a right-to-left layout. */
  pageStride: number;
  pageIndex: number;
  hasOlder: boolean;
  hasNewer: boolean;
  onPageChange: (step: number) => void;
  onDismiss: () => void;
}

export interface Swipe {
  pan: PanGesture;
  /** The page index in the middle of the viewport, which is fractional during a swipe. */
  position: SharedValue<number>;
  dismissDistance: SharedValue<number>;
}

/** One drag moves a zoomed picture, turns the page or dismisses the viewer. */
export function useSwipe(options: SwipeOptions): Swipe {
  const { pageStride, pageIndex, hasOlder, hasNewer, onPageChange, onDismiss } = options;
  const { scale, panBy } = options.zoom;
  const position = useSharedValue(pageIndex);
  const dismissDistance = useSharedValue(0);
  const mode = useSharedValue<'zoom' | 'page' | 'dismiss' | null>(null);

  function hasPage(step: number): boolean {
    'worklet';
    return step > 0 ? hasNewer : hasOlder;
  }

  function settlePage(projectedX: number): void {
    'worklet';
    const offset = -projectedX / pageStride;
    const step = Math.abs(offset) > PAGE_THRESHOLD && hasPage(offset) ? Math.sign(offset) : 0;
    position.set(withTiming(pageIndex + step, TIMING));
    if (step !== 0) scheduleOnRN(onPageChange, step);
  }

  function settleDismissal(projectedY: number): void {
    'worklet';
    if (projectedY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    else dismissDistance.set(withTiming(0, TIMING));
  }

  const pan = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    averageTouches: true,
    onUpdate: ({ translationX, translationY, changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1 || numberOfPointers > 1) mode.set('zoom');
      if (mode.get() === null && Math.hypot(translationX, translationY) > ACTIVATION_DISTANCE) {
        mode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss');
      }

      if (mode.get() === 'zoom') panBy(changeX, changeY);
      if (mode.get() === 'dismiss') dismissDistance.set(Math.max(0, translationY));
      if (mode.get() === 'page') {
        const offset = -translationX / pageStride;
        position.set(pageIndex + offset * (hasPage(offset) ? 1 : EDGE_RESISTANCE));
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      const finalMode = canceled ? null : mode.get();
      settlePage(finalMode === 'page' ? translationX + velocityX * PROJECTION_SEC : 0);
      settleDismissal(finalMode === 'dismiss' ? translationY + velocityY * PROJECTION_SEC : 0);
      mode.set(null);
    },
  });
  return { pan, position, dismissDistance };
}

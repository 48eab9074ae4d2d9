import {
  type PinchGesture,
  type TapGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../../theme';
import type { Size } from '../../utils/geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;
const TIMING = { duration: durations.sheet };

/** `x` and `y` move the picture's centre away from the viewport's. */
interface Transform {
  scale: number;
  x: number;
  y: number;
}

export interface Zoom {
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  pinch: PinchGesture;
  doubleTap: TapGesture;
  /** A worklet. */
  panBy: (changeX: number, changeY: number) => void;
}

/** `content` is the picture's size when it fits `viewport`. */
export function useZoom(viewport: Size, content: Size): Zoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function constrainTransform(transform: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (content.width * transform.scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * transform.scale - viewport.height) / 2);
    return {
      scale: transform.scale,
      x: clamp(transform.x, -maxX, maxX),
      y: clamp(transform.y, -maxY, maxY),
    };
  }

  /** Keeps the part of the picture that is under the focal point there. */
  function scaleAroundPoint(targetScale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    return constrainTransform({
      scale: nextScale,
      x: x.get() * ratio + (focalX - viewport.width / 2) * (1 - ratio),
      y: y.get() * ratio + (focalY - viewport.height / 2) * (1 - ratio),
    });
  }

  function setTransform(transform: Transform): void {
    'worklet';
    scale.set(transform.scale);
    x.set(transform.x);
    y.set(transform.y);
  }

  function panBy(changeX: number, changeY: number): void {
    'worklet';
    const transform = { scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY };
    setTransform(constrainTransform(transform));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      setTransform(scaleAroundPoint(scale.get() * scaleChange, focalX, focalY));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_INTERVAL_MS,
    onActivate: (tap) => {
      const target = scaleAroundPoint(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, tap.x, tap.y);
      scale.set(withTiming(target.scale, TIMING));
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
    },
  });

  return { scale, x, y, pinch, doubleTap, panBy };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useLayoutDirection, useServices } from '../../hooks';
import type { CallVideoProps } from '../../platform/webrtc';
import { createThemedStyles, durations, radii, spacing } from '../../theme';

const WIDTH_RATIO = 0.25;
const ASPECT_RATIO = 3 / 4;
/** A flick counts as a drag to where it would be after this time. */
const FLICK_PROJECTION_SEC = 0.15;

function animateToNearestEdge(offset: number, velocity: number, maxOffset: number): number {
  'worklet';
  const isPastMiddle = offset + velocity * FLICK_PROJECTION_SEC > maxOffset / 2;
  return withTiming(isPastMiddle ? maxOffset : 0, { duration: durations.sheet });
}

/** The user's own video, which can be dragged to any corner. It keeps its corner while null. */
export function SelfView({ video }: { video: CallVideoProps | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoView } = useServices().platform.webRtc;
  const width = useWindowDimensions().width * WIDTH_RATIO;
  const height = width / ASPECT_RATIO;
  // Offsets grow away from the top end corner, while gestures and transforms are never mirrored.
  const xSign = useLayoutDirection() === 'rtl' ? 1 : -1;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const maxOffset = useSharedValue({ x: 0, y: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    maxOffset.set({ x: layout.width - width, y: layout.height - height });
  }

  const dragGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() + changeX * xSign, 0, maxOffset.get().x));
      offsetY.set(clamp(offsetY.get() + changeY, 0, maxOffset.get().y));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      offsetX.set(animateToNearestEdge(offsetX.get(), velocityX * xSign, maxOffset.get().x));
      offsetY.set(animateToNearestEdge(offsetY.get(), velocityY, maxOffset.get().y));
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() * xSign }, { translateY: offsetY.get() }],
  }));

  return (
    <View pointerEvents="box-none" onLayout={handleLayout} style={styles.bounds}>
      {video && (
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            accessible
            role="img"
            aria-label={t('calls.selfView')}
            style={[styles.tile, { width, height }, positionStyle]}
          >
            <VideoView {...video} isOverlay />
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bounds: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xxl,
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'flex-end',
  },
  tile: {
    overflow: 'hidden',
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

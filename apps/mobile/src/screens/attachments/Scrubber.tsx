import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useLeftToRightRow } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';
import { sizes } from '../../theme';
import { clampNumber } from '../../utils/geometry';

const DRAG_ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  /** Draws the track. `fraction` is the played part, and follows the finger during a drag. */
  renderTrack: (fraction: number, width: number) => ReactNode;
}

/** Seeks by tap, drag or screen reader. Time runs from left to right in every language. */
export function Scrubber({
  positionMs,
  durationMs,
  onSeek,
  renderTrack,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const rowStyle = useLeftToRightRow();
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState<number | null>(null);
  const playedFraction = durationMs > 0 ? positionMs / durationMs : 0;
  const fraction = clampNumber(dragX === null ? playedFraction : dragX / width, 0, 1);

  function seekToFraction(target: number): void {
    onSeek(clampNumber(target, 0, 1) * durationMs);
  }

  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => seekToFraction(x / width) });
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => setDragX(x),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) seekToFraction(x / width);
      setDragX(null);
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={formatClockDuration(positionMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekToFraction(fraction + sign * ACCESSIBILITY_STEP);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.track, rowStyle]}
      >
        {renderTrack(fraction, width)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, alignItems: 'center' },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon, Text } from '../../components';
import {
  createThemedStyles,
  iconSizes,
  MAX_BAR_TEXT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { RecordingTime } from './RecordingTime';
import { CANCEL_DISTANCE, type HoldGesture, LOCK_DISTANCE } from './use-hold-gesture';

const MICROPHONE_SIZE = 60;

/** What the composer shows while a finger holds the microphone button. */
export function HoldIndicator({ offset }: Pick<HoldGesture, 'offset'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const microphoneStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get().x) / CANCEL_DISTANCE,
    transform: [{ translateX: offset.get().x / 3 }],
  }));

  return (
    <View style={styles.row}>
      <RecordingTime />
      <Animated.View style={[styles.hint, hintStyle]}>
        <Icon icon={ChevronLeft} isDirectional size={iconSizes.sm} color="textSecondary" />
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.hintText}
        >
          {t('voice.slideToCancel')}
        </Text>
      </Animated.View>
      <View style={styles.anchor}>
        <View style={styles.lock}>
          <Icon icon={LockOpen} size={iconSizes.md} color="textSecondary" />
          <Icon icon={ChevronUp} size={iconSizes.sm} color="textSecondary" />
        </View>
        <Animated.View style={[styles.microphone, microphoneStyle]}>
          <Icon icon={Mic} color="onAccent" />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  hintText: { flexShrink: 1 },
  anchor: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lock: {
    position: 'absolute',
    bottom: LOCK_DISTANCE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  microphone: {
    position: 'absolute',
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));

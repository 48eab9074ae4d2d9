import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useChat, useFormatters, useLeftToRightRow } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';
import {
  createThemedStyles,
  iconSizes,
  MAX_BAR_TEXT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import {
  ACCENT_COLORS,
  CONTENT_WIDTH,
  type ContentProps,
  SURFACE_COLORS,
} from '../attachments/content-props';
import { ProgressRing } from '../attachments/ProgressRing';
import { useTransfer } from '../attachments/use-transfer';
import { useVoicePlayback, type VoicePlayback } from './use-voice-playback';
import { WaveformScrubber } from './WaveformScrubber';

function SpeedButton({ playback }: { playback: VoicePlayback }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const speed = `${useFormatters().formatNumber(playback.speed)}×`;
  return (
    <Touchable
      aria-label={t('voice.speed', { speed })}
      onPress={playback.cycleSpeed}
      style={styles.target}
    >
      <Text
        variant="caption"
        weight={600}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.speed}
      >
        {speed}
      </Text>
    </Touchable>
  );
}

export function VoiceNoteContent({
  message,
  maxWidth,
  footer,
  onLongPress,
}: ContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const leftToRightRow = useLeftToRightRow();
  const { readTracker } = useChat();
  const { status, percent, errorText, action: transferAction } = useTransfer(message);
  const playback = useVoicePlayback(message, () => readTracker.markOpened(message));
  const { fromMe, attachment } = message;
  const colors = fromMe ? ACCENT_COLORS : SURFACE_COLORS;
  const iconColor = fromMe ? 'accent' : 'onAccent';
  const timeMs = playback.isCurrent ? playback.positionMs : (attachment.durationMs ?? 0);
  const action = transferAction ?? {
    icon: playback.isPlaying ? Pause : Play,
    label: playback.isPlaying ? t('media.pause') : t('voice.play'),
    run: playback.togglePlayback,
  };

  return (
    <View style={[styles.content, { width: Math.min(CONTENT_WIDTH, maxWidth) }]}>
      <View style={[styles.row, leftToRightRow]}>
        <Touchable
          aria-label={action.label}
          disabled={status === 'unavailable'}
          onPress={action.run}
          onLongPress={onLongPress}
          style={[styles.target, styles.button, fromMe && styles.ownButton]}
        >
          <Icon icon={action.icon} size={iconSizes.md} color={iconColor} />
          {percent !== null && (
            <ProgressRing
              percent={percent}
              size={sizes.touchTarget - spacing.sm}
              color={iconColor}
            />
          )}
        </Touchable>
        <View style={styles.details}>
          <View style={[styles.row, styles.track, leftToRightRow]}>
            <WaveformScrubber attachment={attachment} playback={playback} colors={colors} />
            {playback.isCurrent && <SpeedButton playback={playback} />}
          </View>
          <View pointerEvents="none" style={styles.footer}>
            <Text variant="timestamp" color={colors.secondary} isTabular>
              {formatClockDuration(timeMs)}
            </Text>
            {!fromMe && message.state === 'delivered' && <View style={styles.unplayedDot} />}
            <View style={styles.spacer} />
            {footer}
          </View>
        </View>
      </View>
      {errorText !== null && (
        <Text variant="caption" color={colors.error}>
          {errorText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm, padding: spacing.sm },
  row: { alignItems: 'center', gap: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { borderRadius: radii.control, backgroundColor: colors.accent },
  ownButton: { backgroundColor: colors.onAccent },
  details: { flex: 1, marginHorizontal: spacing.xs },
  // The touch target is taller than the bars, and overlaps the padding and the footer.
  track: { marginTop: -spacing.sm, marginBottom: -spacing.sm + spacing.xxs },
  speed: {
    alignSelf: 'stretch',
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  unplayedDot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.textAccent,
  },
  spacer: { flexGrow: 1 },
}));

import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../components';
import { useLeftToRightRow } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Scrubber } from './Scrubber';
import type { VideoPlayback } from './use-video-playback';

interface VideoControlsProps {
  playback: VideoPlayback;
  durationMs: number;
}

export function VideoControls({ playback, durationMs }: VideoControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = useLeftToRightRow();
  const { isPlaying, positionMs } = playback;
  return (
    <View style={[styles.controls, rowStyle]}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? t('media.pause') : t('media.play')}
        onPress={playback.togglePlayback}
      />
      <Text variant="caption" isTabular>
        {formatClockDuration(positionMs)}
      </Text>
      <Scrubber
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={playback.seekTo}
        renderTrack={(fraction) => (
          <>
            <View style={[styles.line, styles.played, { flexGrow: fraction }]} />
            <View style={[styles.thumb, styles.played]} />
            <View style={[styles.line, { flexGrow: 1 - fraction }]} />
          </>
        )}
      />
      <Text variant="caption" isTabular style={styles.duration}>
        {formatClockDuration(durationMs)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  line: { height: 3, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumb: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
  played: { backgroundColor: colors.accent },
  duration: { marginHorizontal: spacing.sm },
}));

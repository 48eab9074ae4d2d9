import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Text } from '../../components';
import type { StoredFile } from '../../database/attachment-queries';
import { useChat, useLeftToRightRow } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../theme';
import { SURFACE_COLORS } from '../attachments/content-props';
import { RecordingTime } from './RecordingTime';
import { useVoicePlayback } from './use-voice-playback';
import { countBars, WaveformBars } from './WaveformBars';
import { WaveformScrubber } from './WaveformScrubber';

interface RecordingBarProps {
  onDiscard: () => void;
  onStop: () => void;
  onSend: () => void;
}

function LiveRecording({ onStop }: Pick<RecordingBarProps, 'onStop'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = useLeftToRightRow();
  const { status, recentLevels } = useStore(useChat().attachments.voiceRecorder.store);
  const [barCount, setBarCount] = useState(1);
  return (
    <View style={[styles.panel, styles.livePanel]}>
      <RecordingTime />
      <View
        onLayout={({ nativeEvent }) =>
          setBarCount(Math.max(1, countBars(nativeEvent.layout.width)))
        }
        style={[styles.levels, rowStyle]}
      >
        <WaveformBars
          levels={recentLevels.slice(-barCount)}
          playedFraction={1}
          colors={SURFACE_COLORS}
        />
      </View>
      <IconButton
        icon={CircleStop}
        color="textError"
        label={t('media.stopRecording')}
        disabled={status !== 'recording'}
        onPress={onStop}
      />
    </View>
  );
}

function DraftPlayer({ draft }: { draft: StoredFile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = useLeftToRightRow();
  const playback = useVoicePlayback(draft);
  const timeMs = playback.isCurrent ? playback.positionMs : (draft.attachment.durationMs ?? 0);
  return (
    <View style={[styles.panel, rowStyle]}>
      <IconButton
        icon={playback.isPlaying ? Pause : Play}
        size={iconSizes.md}
        color="textAccent"
        label={playback.isPlaying ? t('media.pause') : t('media.play')}
        onPress={playback.togglePlayback}
      />
      <WaveformScrubber attachment={draft.attachment} playback={playback} colors={SURFACE_COLORS} />
      <Text variant="caption" color="textSecondary" isTabular style={styles.draftTime}>
        {formatClockDuration(timeMs)}
      </Text>
    </View>
  );
}

/** The controls of a hands-free recording, and of a stopped one. */
export function RecordingBar({ onDiscard, onStop, onSend }: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  const draft = useStore(useChat().attachments.voiceRecorder.store, (state) => state.draft);
  return (
    <>
      <IconButton icon={Trash} label={t('voice.discard')} onPress={onDiscard} />
      {draft ? <DraftPlayer draft={draft} /> : <LiveRecording onStop={onStop} />}
      <IconButton isFilled icon={ArrowUp} label={t('voice.send')} onPress={onSend} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  livePanel: { paddingStart: spacing.md },
  draftTime: { marginHorizontal: spacing.md },
  levels: { flex: 1, alignItems: 'center', marginStart: spacing.sm },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components';
import { useChat } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';
import { createThemedStyles, MAX_BAR_TEXT_SCALE, radii, spacing } from '../../theme';

export function RecordingTime(): ReactElement {
  const styles = useStyles();
  const { store } = useChat().attachments.voiceRecorder;
  const isRecording = useStore(store, ({ status }) => status === 'recording');
  const time = useStore(store, ({ durationMs }) => formatClockDuration(durationMs));
  return (
    <View style={styles.row}>
      <View style={[styles.dot, isRecording && styles.recordingDot]} />
      <Text role="timer" weight={500} isTabular maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  recordingDot: { backgroundColor: colors.danger },
}));

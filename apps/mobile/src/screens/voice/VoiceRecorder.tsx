import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { IconButton, showErrorToast } from '../../components';
import { useChat, usePermissionRequest, useRejectionToast, useServices } from '../../hooks';
import { createThemedStyles, spacing } from '../../theme';
import { logRejection } from '../../utils/errors';
import { useIsInCall } from '../attachments/use-interruption';
import { HoldIndicator } from './HoldIndicator';
import { RecordingBar } from './RecordingBar';
import { HOLD_DELAY_MS, type HoldOutcome, useHoldGesture } from './use-hold-gesture';

/** A shorter hold is a slow tap, after which the recording continues hands-free. */
const MIN_HELD_DURATION_MS = 600;

interface VoiceRecorderProps {
  replyToId?: string;
  onSent: () => void;
}

/** The composer's microphone button: hold to record and release to send, or tap for hands-free. */
export function VoiceRecorder({ replyToId, onSent }: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const recorder = useChat().attachments.voiceRecorder;
  const status = useStore(recorder.store, (state) => state.status);
  const isInCall = useIsInCall();
  const { requestPermission, permissionSheet } = usePermissionRequest();
  const showRejection = useRejectionToast();
  const [isHolding, setIsHolding] = useState(false);

  // The microphone is never on without its controls on screen.
  useFocusEffect(
    useCallback(() => () => logRejection('stopRecording', recorder.stopRecording()), [recorder]),
  );

  async function requestRecording(): Promise<void> {
    if (isInCall) showErrorToast(t('media.errors.inCall'));
    else if (await requestPermission('microphone')) await recorder.startRecording();
  }

  const sendRecording = (): void =>
    showRejection('sendRecording', recorder.sendRecording(replyToId).then(onSent));
  const discardRecording = (): void =>
    showRejection('discardRecording', recorder.discardRecording());

  function handleTap(): void {
    Keyboard.dismiss();
    showRejection('startRecording', requestRecording());
  }

  function handleHoldStart(): void {
    setIsHolding(true);
    haptics.playEffect('impact');
    showRejection('startRecording', requestRecording());
  }

  function handleHoldEnd(outcome: HoldOutcome): void {
    const state = recorder.store.getState();
    const isComplete = state.status === 'recording' && state.durationMs >= MIN_HELD_DURATION_MS;
    setIsHolding(false);
    haptics.playEffect('selection');
    if (outcome === 'cancelled') discardRecording();
    else if (outcome === 'released' && isComplete) sendRecording();
    else Keyboard.dismiss();
  }

  const { gesture, offset } = useHoldGesture(handleHoldStart, handleHoldEnd);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View aria-hidden={status !== 'idle'}>
          <IconButton
            icon={Mic}
            label={t('voice.record')}
            tabIndex={status === 'idle' ? 0 : -1}
            onPress={handleTap}
            // With this handler, the release of a hold does not also count as a press.
            onLongPress={() => undefined}
            delayLongPress={HOLD_DELAY_MS}
          />
        </View>
      </GestureDetector>
      {status !== 'idle' && (
        <View
          accessibilityViewIsModal
          pointerEvents={isHolding ? 'none' : 'auto'}
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          {isHolding && status === 'recording' ? (
            <HoldIndicator offset={offset} />
          ) : (
            <RecordingBar
              onDiscard={discardRecording}
              onStop={() => showRejection('stopRecording', recorder.stopRecording())}
              onSend={sendRecording}
            />
          )}
        </View>
      )}
      {permissionSheet}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.background,
  },
}));

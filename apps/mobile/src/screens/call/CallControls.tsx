import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ActiveCall } from '../../calls/active-call';
import { canRedial } from '../../calls/call-state';
import { useChat, useServices } from '../../hooks';
import { spacing } from '../../theme';
import { CallControl } from './CallControl';

/** New controls ignore taps that were meant for the keyboard or for the previous controls. */
const INPUT_DELAY_MS = 400;

interface ControlsProps {
  call: ActiveCall;
}

export function CallControls({ call }: ControlsProps): ReactElement {
  const { phase } = useStore(call.store);
  if (phase === 'incoming') return <IncomingControls call={call} />;
  return phase === 'ended' ? <EndedControls call={call} /> : <InCallControls call={call} />;
}

function ControlRow({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices().platform;
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => clock.setTimer(() => setIsInteractive(true), INPUT_DELAY_MS), [clock]);
  return (
    <View pointerEvents={isInteractive ? 'auto' : 'box-only'} style={styles.row}>
      {children}
    </View>
  );
}

function IncomingControls({ call }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const isVideo = call.state.kind === 'video';
  return (
    <ControlRow>
      <CallControl
        icon={PhoneOff}
        label={t('calls.decline')}
        variant="end"
        onPress={() => call.hangUp()}
      />
      {isVideo && (
        <CallControl
          icon={Phone}
          label={t('calls.voiceOnly')}
          variant="neutral"
          onPress={() => call.answerCall({ usesCamera: false })}
        />
      )}
      <CallControl
        icon={isVideo ? Video : Phone}
        label={t('calls.answer')}
        variant="accept"
        onPress={() => call.answerCall()}
      />
    </ControlRow>
  );
}

function InCallControls({ call }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const { media } = call;
  const { isMuted, isSpeakerOn, isCameraOn } = useStore(media.store);
  return (
    <ControlRow>
      <CallControl
        icon={isMuted ? MicOff : Mic}
        label={t(isMuted ? 'calls.muted' : 'calls.mute')}
        variant={isMuted ? 'on' : 'off'}
        onPress={() => media.setMuted(!isMuted)}
      />
      <CallControl
        icon={Volume2}
        label={t('calls.speaker')}
        variant={isSpeakerOn ? 'on' : 'off'}
        onPress={() => media.setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl
        icon={Video}
        label={t('calls.camera')}
        variant={isCameraOn ? 'on' : 'off'}
        onPress={() => media.setCameraOn(!isCameraOn)}
      />
      <CallControl
        icon={PhoneOff}
        label={t('calls.end')}
        variant="end"
        onPress={() => call.hangUp()}
      />
    </ControlRow>
  );
}

/** Close comes last, where End was, so that a late tap on End cannot place a new call. */
function EndedControls({ call }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useChat();
  const { kind } = call.state;
  return (
    <ControlRow>
      {canRedial(call.state) && (
        <CallControl
          icon={kind === 'video' ? Video : Phone}
          label={t('calls.callAgain')}
          variant="accept"
          onPress={() => calls.startCall(kind)}
        />
      )}
      <CallControl
        icon={X}
        label={t('common.close')}
        variant="neutral"
        onPress={() => calls.dismissCall()}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});

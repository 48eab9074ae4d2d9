import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ActiveCall } from '../../calls/active-call';
import { IconButton, Screen, UserText } from '../../components';
import { useBackButton, useChat, usePartner } from '../../hooks';
import { sizes, spacing } from '../../theme';
import { CallControls } from './CallControls';
import { CallPortrait } from './CallPortrait';
import { CallStatus } from './CallStatus';
import { PartnerMutedBadge } from './PartnerMutedBadge';
import { SelfView } from './SelfView';
import { VideoBackdrop } from './VideoBackdrop';

interface CallScreenProps {
  call: ActiveCall;
  canMinimize: boolean;
}

export function CallScreen({ call, canMinimize }: CallScreenProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useChat();
  const { name } = usePartner();
  const state = useStore(call.store);
  const { videoTrack, facing } = useStore(call.media.store);
  const partnerMedia = useStore(call.partnerMedia);

  const hasEnded = state.phase === 'ended';
  const hasConnected = state.connectedAt !== null && !hasEnded;
  const isMinimizable = canMinimize && state.phase !== 'incoming' && !hasEnded;
  const ownVideo = videoTrack && { track: videoTrack, isMirrored: facing === 'user' };
  const partnerTrack = partnerMedia.isCameraOn ? partnerMedia.videoTrack : null;
  // The user's own video fills the screen until the call connects.
  const mainVideo = hasConnected ? partnerTrack && { track: partnerTrack } : ownVideo;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useBackButton(true, () => {
    if (hasEnded) calls.dismissCall();
    else if (isMinimizable) calls.setMinimized(true);
  });

  return (
    <View testID="call-screen" style={StyleSheet.absoluteFill}>
      <Screen>
        {mainVideo && <VideoBackdrop {...mainVideo} isDimmed={state.phase === 'reconnecting'} />}
        <View style={styles.topBar}>
          <View style={styles.topBarSlot}>
            {isMinimizable && (
              <IconButton
                icon={ChevronDown}
                label={t('calls.minimize')}
                onPress={() => calls.setMinimized(true)}
              />
            )}
          </View>
          {mainVideo && (
            <View style={styles.title}>
              <UserText text={name} role="heading" variant="header" isCentered numberOfLines={1} />
              <CallStatus state={state} variant="secondary" />
            </View>
          )}
          <View style={styles.topBarSlot}>
            {ownVideo && (
              <IconButton
                icon={SwitchCamera}
                label={t('calls.switchCamera')}
                onPress={() => void call.media.switchCamera()}
              />
            )}
          </View>
        </View>
        <View style={styles.content}>
          {!mainVideo && <CallPortrait state={state} hasSelfView={ownVideo !== null} />}
          {hasConnected && partnerMedia.isMuted && <PartnerMutedBadge name={name} />}
          {hasConnected && <SelfView video={ownVideo} />}
        </View>
        <CallControls call={call} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  topBarSlot: { width: sizes.touchTarget },
  title: { flex: 1 },
  content: { flex: 1 },
});

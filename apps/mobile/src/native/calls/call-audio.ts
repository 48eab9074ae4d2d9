import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../platform/call-audio';

/** The library documents null as "use the default route", but its types omit that value. */
interface SpeakerControl {
  setForceSpeakerphoneOn(flag: boolean | null): void;
}

/** `false` would force the earpiece, even over a Bluetooth headset. */
function setSpeakerEnabled(isEnabled: boolean): void {
  const speakerControl: SpeakerControl = InCallManager;
  speakerControl.setForceSpeakerphoneOn(isEnabled ? true : null);
}

function createAndroidCallAudio(): CallAudio {
  return {
    startSession: () => InCallManager.start({ media: 'audio' }),
    setSpeakerEnabled,
    startRingback: () => InCallManager.startRingback('_DTMF_'),
    stopRingback: () => InCallManager.stopRingback(),
    stopSession: ({ playsBusyTone }) =>
      InCallManager.stop(playsBusyTone ? { busytone: '_DTMF_' } : {}),
  };
}

/** CallKit activates the audio session, so start() and stop() must not run while a call needs it. */
function createIosCallAudio(): CallAudio {
  return {
    startSession(): void {
      InCallManager.setKeepScreenOn(true);
      InCallManager.startProximitySensor();
    },
    setSpeakerEnabled(isEnabled): void {
      // The CallKit adapter routes the audio.
      if (isEnabled) InCallManager.stopProximitySensor();
      else InCallManager.startProximitySensor();
    },
    startRingback: () => InCallManager.startRingback('_BUNDLE_'),
    stopRingback: () => InCallManager.stopRingback(),
    stopSession({ playsBusyTone }): void {
      InCallManager.stopRingback();
      if (playsBusyTone) {
        // The library plays this tone only from stop(), which does nothing without start().
        InCallManager.start({ media: 'audio' });
        InCallManager.stop({ busytone: '_BUNDLE_' });
      }
      InCallManager.stopProximitySensor();
      InCallManager.setKeepScreenOn(false);
    },
  };
}

export function createCallAudio(): CallAudio {
  return Platform.OS === 'ios' ? createIosCallAudio() : createAndroidCallAudio();
}

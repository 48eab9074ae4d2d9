import NativeClipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Clipboard, ExternalApps, HapticEffect, Haptics } from '../platform/device';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function createClipboard(): Clipboard {
  return {
    copyText(text) {
      NativeClipboard.setString(text);
      return Promise.resolve();
    },
  };
}

export function createExternalApps(): ExternalApps {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    openUrl: (url) => Linking.openURL(url),
  };
}

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      trigger(FEEDBACK_TYPES[effect]);
    },
  };
}

import type { CallUi } from '../../platform/call-ui';
import NativeCallAudioIOS from '../specs/NativeCallAudioIOS';
import NativeTelecomAndroid from '../specs/NativeTelecomAndroid';
import { CallKitCallUi } from './callkit-call-ui';
import { createTelecomCallUi } from './telecom-call-ui';

export function createCallUi(): CallUi {
  if (NativeCallAudioIOS) return new CallKitCallUi(NativeCallAudioIOS);
  if (NativeTelecomAndroid) return createTelecomCallUi(NativeTelecomAndroid);
  throw new Error('Neither TwonookCallAudio nor TwonookTelecom is registered');
}

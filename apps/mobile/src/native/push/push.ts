import type { Push } from '../../platform/push';
import NativeApnsIOS from '../specs/NativeApnsIOS';
import NativePushStreamAndroid from '../specs/NativePushStreamAndroid';
import { createApnsPush } from './apns-push';
import { createStreamPush } from './stream-push';

export function createPush(): Push {
  if (NativeApnsIOS) return createApnsPush(NativeApnsIOS);
  if (NativePushStreamAndroid) return createStreamPush(NativePushStreamAndroid);
  throw new Error('Neither TwonookApns nor TwonookPushStream is registered');
}

import { AppRegistry } from 'react-native';
import type { CallUi, CallUiEvent } from '../../platform/call-ui';
import { BufferedEventChannel } from '../buffered-event-channel';
import type { Spec as TelecomModule, TelecomEvent } from '../specs/NativeTelecomAndroid';

/** Started by CallTaskService.kt. */
const CALL_TASK_NAME = 'TwonookCall';

/** Time to report the end of a call to the server and to post a missed call. */
const CALL_CLEANUP_MS = 10_000;

function toCallUiEvent({ type, callId, isVideo }: TelecomEvent): CallUiEvent {
  switch (type) {
    case 'incoming':
      return { type, callId, kind: isVideo ? 'video' : 'voice' };
    case 'mute':
    case 'unmute':
      return { type: 'mute', callId, isMuted: type === 'mute' };
    case 'answer':
    case 'end':
      return { type, callId };
  }
}

/** Android runs JavaScript timers in the background only while a headless task is pending. */
async function runCallTask(telecom: TelecomModule): Promise<void> {
  await telecom.waitUntilNoCall();
  await new Promise<void>((resolve) => setTimeout(resolve, CALL_CLEANUP_MS));
}

export function createTelecomCallUi(telecom: TelecomModule): CallUi {
  const events = new BufferedEventChannel<CallUiEvent>();
  AppRegistry.registerHeadlessTask(CALL_TASK_NAME, () => () => runCallTask(telecom));
  telecom.onCallEvent((event) => events.emit(toCallUiEvent(event)));
  telecom.startEvents();

  return {
    subscribe: (listener) => events.subscribe(listener),

    // During another app's call, Telecom itself lets the user choose between the two.
    showIncomingCall({ callId, kind, displayName }) {
      if (telecom.hasCellularCall()) return Promise.resolve('busy');
      telecom.showIncomingCall(callId, kind === 'video', displayName);
      return Promise.resolve('ringing');
    },

    startOutgoingCall({ callId, kind, displayName }) {
      telecom.startOutgoingCall(callId, kind === 'video', displayName);
      return telecom.startCallService(callId, false);
    },

    answerCall(callId) {
      telecom.activateCall(callId);
      return telecom.startCallService(callId, false);
    },

    // The service keeps the camera type, because its types cannot change in the background.
    async setCameraEnabled(callId, isEnabled) {
      if (isEnabled) await telecom.startCallService(callId, true);
    },

    setMuted() {
      // A self-managed connection can observe Telecom's mute state but cannot set it.
    },

    setSpeakerEnabled: (callId, isEnabled) => telecom.setSpeakerEnabled(callId, isEnabled),
    hasHeadset: () => telecom.hasHeadset(),
    reportConnected: (callId) => telecom.activateCall(callId),
    endCall: (callId, reason) => telecom.endCall(callId, reason),
  };
}

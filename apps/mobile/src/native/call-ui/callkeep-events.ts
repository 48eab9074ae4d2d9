import CallKeep, { type EventsPayload, type InitialEvents } from 'react-native-callkeep';

export interface CallKeepListener {
  handleDisplay(event: EventsPayload['didDisplayIncomingCall']): void;
  handleStart(callId: string): void;
  handleAnswer(callId: string): void;
  handleEnd(callId: string): void;
  handleMute(callId: string, isMuted: boolean): void;
  handleAudioSession(isActive: boolean): void;
  handleReset(): void;
}

function replayEvent(listener: CallKeepListener, event: InitialEvents[number]): void {
  if (event.name === 'RNCallKeepDidDisplayIncomingCall') {
    listener.handleDisplay(event.data);
  } else if (event.name === 'RNCallKeepPerformAnswerCallAction') {
    listener.handleAnswer(event.data.callUUID);
  } else if (event.name === 'RNCallKeepPerformEndCallAction') {
    listener.handleEnd(event.data.callUUID);
  } else if (event.name === 'RNCallKeepDidPerformSetMutedCallAction') {
    listener.handleMute(event.data.callUUID, event.data.muted);
  } else if (event.name === 'RNCallKeepDidActivateAudioSession') {
    listener.handleAudioSession(true);
  } else if (event.name === 'RNCallKeepDidDeactivateAudioSession') {
    listener.handleAudioSession(false);
  }
}

/** Also delivers the events from before JavaScript started, such as an answer on the lock screen. */
export function subscribeToCallKeep(listener: CallKeepListener): void {
  // The first subscription triggers this event, so it must be that subscription.
  CallKeep.addEventListener('didLoadWithEvents', (events) => {
    CallKeep.clearInitialEvents();
    for (const event of events) replayEvent(listener, event);
  });
  CallKeep.addEventListener('didDisplayIncomingCall', (event) => listener.handleDisplay(event));
  CallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
    if (callUUID) listener.handleStart(callUUID);
  });
  CallKeep.addEventListener('answerCall', ({ callUUID }) => listener.handleAnswer(callUUID));
  CallKeep.addEventListener('endCall', ({ callUUID }) => listener.handleEnd(callUUID));
  CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
    listener.handleMute(callUUID, muted),
  );
  CallKeep.addEventListener('didActivateAudioSession', () => listener.handleAudioSession(true));
  CallKeep.addEventListener('didDeactivateAudioSession', () => listener.handleAudioSession(false));
  CallKeep.addEventListener('didResetProvider', () => listener.handleReset());
}

// Runs CallKeep's own JavaScript over a mock of its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { CallKitCallUi } from './callkit-call-ui';

const callId = '0b0e2f0c-5a55-4c1e-9d0a-7e1f3b6c2a10';
const CALL = { callId, kind: 'video', displayName: 'Mira' };
const END_REASON = { failed: 1, remote: 2, unanswered: 3 };
const PUSH_DISPLAY = { callUUID: callId, errorCode: '', hasVideo: '1', fromPushKit: '1' };

const callKeep = NativeModules.RNCallKeep;
const callAudio = NativeModules.TwonookCallAudio;
let callUi;

function emitNativeEvent(name, data) {
  DeviceEventEmitter.emit(`RNCallKeep${name}`, data);
}

function collectEvents() {
  const events = [];
  callUi.subscribe((event) => events.push(event));
  return events;
}

function showIncomingCall(errorCode = '') {
  callKeep.displayIncomingCall.mockImplementation(() =>
    emitNativeEvent('DidDisplayIncomingCall', { callUUID: callId, errorCode }),
  );
  return callUi.showIncomingCall(CALL);
}

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.removeAllListeners();
  callUi = new CallKitCallUi(callAudio);
});

afterEach(() => jest.clearAllTimers());

describe('a ring from a VoIP push', () => {
  it('replays an answer that was given before JavaScript started', () => {
    emitNativeEvent('DidLoadWithEvents', [
      { name: 'RNCallKeepDidDisplayIncomingCall', data: PUSH_DISPLAY },
      { name: 'RNCallKeepPerformAnswerCallAction', data: { callUUID: callId } },
    ]);

    expect(collectEvents()).toEqual([
      { type: 'incoming', callId, kind: 'video' },
      { type: 'answer', callId },
    ]);
  });

  it("gets the partner's name without ringing a second time", async () => {
    emitNativeEvent('DidDisplayIncomingCall', PUSH_DISPLAY);

    await callUi.showIncomingCall(CALL);

    expect(callKeep.updateDisplay.mock.lastCall.slice(0, 2)).toEqual([callId, 'Mira']);
    expect(callKeep.displayIncomingCall).not.toHaveBeenCalled();
  });

  it('ends at once when its call has already ended', () => {
    callUi.endCall(callId, 'remote');

    emitNativeEvent('DidDisplayIncomingCall', PUSH_DISPLAY);

    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith(callId, END_REASON.remote);
    expect(collectEvents()).toEqual([]);
  });

  it('times out when no service ends it', () => {
    emitNativeEvent('DidDisplayIncomingCall', PUSH_DISPLAY);

    jest.runAllTimers();

    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith(callId, END_REASON.unanswered);
  });

  it('does not time out after it is answered', () => {
    emitNativeEvent('DidDisplayIncomingCall', PUSH_DISPLAY);
    emitNativeEvent('PerformAnswerCallAction', { callUUID: callId });

    jest.runAllTimers();

    expect(callKeep.reportEndCallWithUUID).not.toHaveBeenCalled();
  });
});

describe('a ring from the socket', () => {
  it('is busy during another call', async () => {
    callKeep.getCalls.mockResolvedValueOnce([{ callUUID: 'CELLULAR', hasEnded: false }]);

    expect(await showIncomingCall()).toBe('busy');
  });

  it("is not busy because of the app's own call that is ending", async () => {
    await callUi.startOutgoingCall({ ...CALL, callId: 'own-call' });
    callUi.endCall('own-call', 'local');
    callKeep.getCalls.mockResolvedValueOnce([{ callUUID: 'OWN-CALL', hasEnded: false }]);

    expect(await showIncomingCall()).toBe('ringing');
  });

  it('never rings when the call ends during the busy check', async () => {
    const result = showIncomingCall();
    callUi.endCall(callId, 'remote');
    await result;

    expect(callKeep.displayIncomingCall).not.toHaveBeenCalled();
  });

  it('can be answered in the app under Do Not Disturb', async () => {
    await showIncomingCall('FilteredByDoNotDisturb');

    await callUi.answerCall(callId);

    expect(callKeep.startCall).toHaveBeenCalledWith(callId, 'Twonook', 'Mira', 'generic', true);
  });
});

describe("the app's own actions", () => {
  beforeEach(() => showIncomingCall());

  it('answer in CallKit without an answer event', async () => {
    await callUi.answerCall(callId);
    emitNativeEvent('PerformAnswerCallAction', { callUUID: callId });

    expect(callKeep.answerIncomingCall).toHaveBeenCalledWith(callId);
    expect(collectEvents()).toEqual([]);
  });

  it('hang up in CallKit without an end event', () => {
    callUi.endCall(callId, 'local');
    emitNativeEvent('PerformEndCallAction', { callUUID: callId });

    expect(callKeep.endCall).toHaveBeenCalledWith(callId);
    expect(collectEvents()).toEqual([]);
  });

  it('toggle mute twice without a mute event', () => {
    callUi.setMuted(callId, true);
    callUi.setMuted(callId, false);
    emitNativeEvent('DidPerformSetMutedCallAction', { callUUID: callId, muted: true });
    emitNativeEvent('DidPerformSetMutedCallAction', { callUUID: callId, muted: false });

    expect(collectEvents()).toEqual([]);
  });
});

describe('an outgoing call', () => {
  beforeEach(() => callUi.startOutgoingCall(CALL));

  it.each([
    ['PerformEndCallAction', { type: 'end', callId }],
    ['ProviderReset', { type: 'end', callId }],
    ['DidPerformSetMutedCallAction', { type: 'mute', callId, isMuted: true }],
  ])('reports %s', (nativeName, expectedEvent) => {
    emitNativeEvent(nativeName, { callUUID: callId, muted: true });

    expect(collectEvents()).toEqual([expectedEvent]);
  });

  it('is ended again when CallKit starts it only after it has failed', () => {
    callUi.endCall(callId, 'failed');
    callKeep.reportEndCallWithUUID.mockClear();

    emitNativeEvent('DidReceiveStartCallAction', { callUUID: callId });

    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith(callId, END_REASON.failed);
  });

  it('cannot be started once it has ended', async () => {
    callUi.endCall(callId, 'local');

    await expect(callUi.startOutgoingCall(CALL)).rejects.toThrow('already ended');
  });

  it('uses the speaker that was chosen before the session became active', () => {
    callUi.setSpeakerEnabled(callId, true);

    emitNativeEvent('DidActivateAudioSession');

    expect(callAudio.setSpeakerEnabled.mock.calls).toEqual([[true]]);
  });
});

describe('the audio session', () => {
  it('starts WebRTC audio when it was activated before JavaScript started', () => {
    emitNativeEvent('DidLoadWithEvents', [{ name: 'RNCallKeepDidActivateAudioSession' }]);

    expect(callAudio.setSessionActive).toHaveBeenCalledWith(true);
  });

  it('stops WebRTC audio when CallKit deactivates it', () => {
    emitNativeEvent('DidDeactivateAudioSession');

    expect(callAudio.setSessionActive).toHaveBeenCalledWith(false);
  });
});

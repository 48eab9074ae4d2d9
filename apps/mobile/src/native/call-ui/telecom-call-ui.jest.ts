import { AppRegistry } from 'react-native';
import { createEventEmitter } from '../../../test/jest/event-emitter';
import { createTelecomCallUi } from './telecom-call-ui';

const callId = '0b0e2f0c-5a55-4c1e-9d0a-7e1f3b6c2a10';
const CALL = { callId, kind: 'video', displayName: 'Mira' };

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function createTelecom({ queuedEvents = [] } = {}) {
  const onCallEvent = createEventEmitter();
  return {
    onCallEvent,
    startEvents: () => queuedEvents.forEach(onCallEvent.emit),
    activateCall: jest.fn(),
    hasCellularCall: jest.fn(() => false),
    showIncomingCall: jest.fn(),
    startCallService: jest.fn(async () => {}),
    waitUntilNoCall: jest.fn(),
  };
}

function collectEvents(callUi) {
  const events = [];
  callUi.subscribe((event) => events.push(event));
  return events;
}

describe('the Telecom call UI', () => {
  afterEach(() => jest.useRealTimers());

  it('replays an answer that was given before JavaScript started', () => {
    const queuedEvents = [
      { type: 'incoming', callId, isVideo: true },
      { type: 'answer', callId, isVideo: true },
    ];

    const callUi = createTelecomCallUi(createTelecom({ queuedEvents }));

    expect(collectEvents(callUi)).toEqual([
      { type: 'incoming', callId, kind: 'video' },
      { type: 'answer', callId },
    ]);
  });

  it('keeps an event that occurs between two listeners', () => {
    const telecom = createTelecom();
    const callUi = createTelecomCallUi(telecom);
    const unsubscribe = callUi.subscribe(jest.fn());
    unsubscribe();

    telecom.onCallEvent.emit({ type: 'unmute', callId, isVideo: false });

    expect(collectEvents(callUi)).toEqual([{ type: 'mute', callId, isMuted: false }]);
  });

  it('is busy and does not ring during a cellular call', async () => {
    const telecom = createTelecom();
    telecom.hasCellularCall.mockReturnValue(true);

    expect(await createTelecomCallUi(telecom).showIncomingCall(CALL)).toBe('busy');
    expect(telecom.showIncomingCall).not.toHaveBeenCalled();
  });

  it('fails to answer when the microphone service cannot start', async () => {
    const telecom = createTelecom();
    telecom.startCallService.mockRejectedValue(new Error('refused'));

    await expect(createTelecomCallUi(telecom).answerCall(callId)).rejects.toThrow('refused');
  });

  it('adds the camera to the service and does not remove it', async () => {
    const telecom = createTelecom();
    const callUi = createTelecomCallUi(telecom);

    await callUi.setCameraEnabled(callId, true);
    await callUi.setCameraEnabled(callId, false);

    expect(telecom.startCallService.mock.calls).toEqual([[callId, true]]);
  });

  it('keeps the headless task pending until some time after the call', async () => {
    jest.useFakeTimers();
    const callDurationMs = 3_600_000;
    const telecom = createTelecom();
    telecom.waitUntilNoCall.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, callDurationMs)),
    );
    createTelecomCallUi(telecom);
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    const onFinish = jest.fn();

    getTask()().then(onFinish);

    await jest.advanceTimersByTimeAsync(callDurationMs);
    expect(onFinish).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(onFinish).toHaveBeenCalled();
  });
});

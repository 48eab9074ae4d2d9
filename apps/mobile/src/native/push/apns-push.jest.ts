import notifee, { EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createEventEmitter } from '../../../test/jest/event-emitter';
import { createApnsPush } from './apns-push';

function setUpPush({ isSandbox = false } = {}) {
  const apns = {
    isSandbox: () => isSandbox,
    onToken: createEventEmitter(),
    requestToken: jest.fn(),
  };
  const push = createApnsPush(apns);
  return { apns, push, tokens: push.transport.tokens };
}

describe('push on iOS', () => {
  it.each([
    [true, 'sandbox'],
    [false, 'production'],
  ])('with isSandbox %s, labels the alert token %s', (isSandbox, environment) => {
    const { apns, tokens } = setUpPush({ isSandbox });

    apns.onToken.emit('a1');

    expect(tokens.getState().alert).toEqual({ type: 'alert', token: 'a1', environment });
  });

  it('reports the VoIP token', () => {
    const { tokens } = setUpPush();

    DeviceEventEmitter.emit('RNVoipPushRemoteNotificationsRegisteredEvent', 'b2');

    expect(tokens.getState().voip).toMatchObject({ type: 'voip', token: 'b2' });
  });

  it('ignores an empty VoIP token', () => {
    const { tokens } = setUpPush();

    DeviceEventEmitter.emit('RNVoipPushRemoteNotificationsRegisteredEvent', '');

    expect(tokens.getState().voip).toBeNull();
  });

  it('reports a ring payload', () => {
    const ring = { type: 'ring', callId: 'call', kind: 'voice' };
    const listener = jest.fn();
    setUpPush().push.subscribeToPayloads(listener);

    DeviceEventEmitter.emit('RNVoipPushRemoteNotificationReceivedEvent', ring);

    expect(listener).toHaveBeenCalledWith(ring);
  });

  it('reports a tap but not a dismissal', async () => {
    const listener = jest.fn();
    setUpPush().push.subscribeToTaps(listener);
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

    await handleEvent({ type: EventType.DISMISSED });
    await handleEvent({ type: EventType.PRESS });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { canUseFullScreenIntent } from 'react-native-permissions';
import { createEventEmitter } from '../../../test/jest/event-emitter';
import { createStreamPush } from './stream-push';

function setUpPush() {
  const stream = {
    clearMessageNotification: jest.fn(),
    isBatteryExempt: async () => true,
    onNotificationTap: createEventEmitter(),
    onPayload: createEventEmitter(),
    startEvents: jest.fn(),
  };
  return { stream, push: createStreamPush(stream) };
}

describe('push on Android', () => {
  it.each([
    ['{"type":"message","text":"New message"}', [{ type: 'message' }]],
    ['{"type":"cancel","callId":"call"}', [{ type: 'cancel', callId: 'call' }]],
    ['{"type":"unknown"}', []],
  ])('parses the payload %s', (json, expectedPayloads) => {
    const { stream, push } = setUpPush();
    const payloads = [];
    push.subscribeToPayloads((payload) => payloads.push(payload));

    stream.onPayload.emit(json);

    expect(payloads).toEqual(expectedPayloads);
  });

  it('reports a tap on the message notification', () => {
    const { stream, push } = setUpPush();
    const listener = jest.fn();
    push.subscribeToTaps(listener);

    stream.onNotificationTap.emit();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears the message and the missed call', async () => {
    const { stream, push } = setUpPush();
    await push.showMissedCall('Missed call');
    const [{ id }] = notifee.displayNotification.mock.lastCall;

    await push.clearNotifications();

    expect(stream.clearMessageNotification).toHaveBeenCalled();
    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(id);
  });

  it.each([
    [33, { batteryExemption: true }],
    [34, { batteryExemption: true, fullScreenCalls: false }],
  ])('lists the settings of API level %i', async (apiLevel, expectedSettings) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    canUseFullScreenIntent.mockResolvedValue(false);

    expect(await setUpPush().push.getDeliverySettings()).toEqual(expectedSettings);
  });
});

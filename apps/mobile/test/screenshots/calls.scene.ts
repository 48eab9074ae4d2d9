import type { CallState } from '../../src/calls/call-state';
import { MINUTE_MS } from '../../src/utils/time';
import { expect, test, type TestPhone } from '../support/browser';
import { startTrial } from '../support/browser/billing';
import {
  expectMediaToArrive,
  getCallScreen,
  getSystemCallScreen,
  placeCall,
} from '../support/browser/calls';

/** States that pass too quickly to be captured when they really occur. */
const TRANSIENT_STATES: Record<string, Partial<CallState>> = {
  calling: { phase: 'calling', endReason: null, connectedAt: null },
  connecting: { phase: 'connecting' },
  reconnecting: { phase: 'reconnecting', connectedAt: 0 },
  ended: { phase: 'ended', endReason: 'completed' },
  dropped: { endReason: 'failed' },
  failed: { connectedAt: null },
  unanswered: { endReason: 'unanswered' },
  declined: { endReason: 'declined' },
  busy: { endReason: 'busy' },
};

async function cancelCall(caller: TestPhone, callee: TestPhone) {
  await expect(getCallScreen(callee)).toBeVisible();
  await caller.getButton('calls.end').click();
  await expect(getCallScreen(callee)).toBeHidden();
}

test('ringing', async ({ couple: { alice, bob } }) => {
  await startTrial(alice);
  for (const kind of ['voice', 'video'] as const) {
    await placeCall(alice, kind);
    await expect(alice.getText('calls.status.ringing')).toBeVisible();
    await Promise.all([alice.capture(`${kind}-outgoing`), bob.capture(`${kind}-incoming`)]);
    await cancelCall(alice, bob);
  }

  await bob.setDeviceState({ isLocked: true });
  await placeCall(alice, 'voice');
  await expect(getSystemCallScreen(bob)).toContainText('Alice');
  await bob.capture('system-incoming');
});

test('in a call', async ({ couple: { alice, bob }, advanceClocks }) => {
  await startTrial(alice);
  await placeCall(alice, 'video');
  await cancelCall(alice, bob);
  await placeCall(alice, 'voice');
  await bob.getButton('calls.decline').click();
  await bob.sendText('Just parking, try me again in a minute');
  await alice.getButton('calls.callAgain').click();
  await bob.getButton('calls.answer').click();
  await expectMediaToArrive([alice, bob], ['audio']);
  await advanceClocks(42 * MINUTE_MS);

  await alice.getByRole('switch', 'calls.mute').click();
  await alice.capture('voice-connected');
  await alice.getButton('calls.minimize').click();
  await alice.capture('minimized');
  await alice.getText('calls.returnToCall').click();

  await bob.getByRole('switch', 'calls.camera').click();
  await expectMediaToArrive([alice], ['video']);
  await bob.capture('video-partner-camera-off');
  await alice.getByRole('switch', 'calls.camera').click();
  await expect(bob.page.getByTestId('main-video')).toBeVisible();
  await expectMediaToArrive([bob], ['video']);
  await bob.capture('video-connected');

  await alice.getButton('calls.end').click();
  await expect(getCallScreen(bob)).toBeHidden();
  await bob.capture('chat-lines');
});

test('statuses and endings', async ({ couple: { alice } }) => {
  await startTrial(alice);
  await placeCall(alice, 'voice');
  await expect(alice.getText('calls.status.ringing')).toBeVisible();
  const call = await alice.page.evaluateHandle(() => window.phone.chat.calls.store.getState().call);
  await alice.getButton('calls.end').click();
  await expect(alice.page.getByTestId('system-line')).toBeVisible();
  await alice.page.evaluate(() => (window.phone.chat.calls.dismissCall = () => undefined));

  for (const [name, state] of Object.entries(TRANSIENT_STATES)) {
    await call.evaluate((endedCall, changes) => {
      endedCall?.store.setState(changes);
      window.phone.chat.calls.store.setState({ call: endedCall });
    }, state);
    await alice.capture(`status-${name}`);
  }
});

test('notices', async ({ couple: { alice } }) => {
  await startTrial(alice);
  for (const permission of ['camera', 'microphone'] as const) {
    await alice.setPermission(permission, 'blocked');
    await placeCall(alice, 'video');
    await alice.capture(`notice-${permission}`);
    await alice.getButton('common.notNow').click();
  }

  await alice.setOffline(true);
  await placeCall(alice, 'voice');
  await alice.capture('notice-offline');
  await alice.setOffline(false);

  for (const notice of ['keyChanged', 'cameraFailed'] as const) {
    await alice.page.evaluate((name) => window.phone.chat.calls.notices.showNotice(name), notice);
    await alice.capture(`notice-${notice}`);
  }
});

import { expect, vi } from 'vitest';
import { type TestClient, waitForState } from '../support';
import {
  getCallOutcomes,
  placeCall,
  recordSignals,
  ringBob,
  sendSignal,
  test,
  waitForEndReason,
  waitForPhase,
} from '../support/calls';
import { FAKE_SDP } from '../support/fakes/fake-webrtc';

function waitForSystemRing({ device }: TestClient) {
  return waitForState(device.callUi.store, ({ call }) => call?.status === 'ringing');
}

test('a ring push reaches an app in the background', async ({ couple: { alice, bob } }) => {
  bob.setAppStatus('background');
  await expect.poll(() => bob.session.socket.isConnected).toBe(false);

  const outgoing = await placeCall(alice);
  await expect.poll(() => bob.device.callUi.call?.displayName).toBe('Alice');
  bob.device.callUi.pressAnswer();

  await waitForPhase(outgoing, 'connected');
});

test('an answer and a mute before the launch both apply', async ({ couple: { alice, bob } }) => {
  bob.kill();
  const outgoing = await placeCall(alice);
  await waitForSystemRing(bob);

  bob.device.callUi.pressAnswer();
  bob.device.callUi.pressMute();
  await bob.launch();

  await waitForPhase(outgoing, 'connected');
  expect(bob.device.webRtc.latestConnection?.audioTrack?.enabled).toBe(false);
});

test('a decline before the launch reaches the caller', async ({ couple: { alice, bob } }) => {
  bob.kill();
  const outgoing = await placeCall(alice);
  await waitForSystemRing(bob);

  bob.device.callUi.pressEnd();
  await bob.launch();

  expect(await waitForEndReason(outgoing)).toBe('declined');
});

test('a denied microphone leaves the call ringing in the app', async ({ couple }) => {
  couple.bob.device.permissions.setStatus('microphone', 'blocked');
  const { incoming } = await ringBob(couple);

  await incoming.answerCall();

  expect(incoming.state.phase).toBe('incoming');
  expect(couple.bob.chat.calls.notices.store.getState().notice).toBe('microphone');
});

test('a denied microphone fails a call that the system has answered', async ({ couple }) => {
  couple.bob.device.permissions.setStatus('microphone', 'blocked');
  const { outgoing } = await ringBob(couple);

  couple.bob.device.callUi.pressAnswer();

  expect(await waitForEndReason(outgoing)).toBe('failed');
});

test('a cancelled call is announced as missed', async ({ couple }) => {
  const listener = vi.fn();
  couple.bob.chat.calls.callMissed.subscribe(listener);

  (await ringBob(couple)).outgoing.hangUp();

  await expect.poll(() => listener).toHaveBeenCalledOnce();
});

test('calls missed while the phone was offline get their lines', async ({ couple }) => {
  couple.bob.setOffline(true);
  (await placeCall(couple.alice)).hangUp();
  (await placeCall(couple.alice)).hangUp();
  await expect.poll(() => getCallOutcomes(couple.alice)).toHaveLength(2);

  couple.bob.setOffline(false);

  await expect.poll(() => getCallOutcomes(couple.bob)).toEqual(['missed', 'missed']);
});

test('a late ring ends at once', async ({ couple }) => {
  const { outgoing } = await ringBob(couple);
  outgoing.hangUp();
  await expect.poll(() => getCallOutcomes(couple.bob)).toEqual(['missed']);
  couple.bob.kill();

  couple.bob.device.callUi.reportRing({ callId: outgoing.state.id, kind: 'voice' });
  await couple.bob.launch();

  await expect.poll(() => couple.bob.device.callUi.call).toBeNull();
  expect(couple.bob.chat.calls.store.getState().call).toBeNull();
});

test('a late signal never rings', async ({ couple }) => {
  const { alice, bob } = couple;
  const { outgoing } = await ringBob(couple);
  outgoing.hangUp();
  await expect.poll(() => getCallOutcomes(bob)).toEqual(['missed']);
  const receivedSignals = recordSignals(bob);
  const signal = { type: 'offer', offerNumber: 2, sdp: FAKE_SDP } as const;

  await sendSignal(alice, outgoing, signal);

  await expect.poll(() => receivedSignals).toContainEqual(signal);
  expect(bob.chat.calls.store.getState().call).toBeNull();
});

import { expect, vi } from 'vitest';
import type { ActiveCall } from '../../src/calls/active-call';
import type { TestClient } from '../support';
import {
  connectCall,
  placeCall,
  recordSignals,
  ringBob,
  sendSignal,
  test,
  waitForCall,
  waitForEndReason,
  waitForPhase,
} from '../support/calls';
import { FAKE_SDP } from '../support/fakes/fake-webrtc';
import { waitUntilSettled } from '../support/messaging-steps';
import type { Couple } from '../support/test-environment';

/** Resolves when Bob's phone rings and Alice has received its session description. */
async function exchangeDescriptions(couple: Couple) {
  const bobSignals = recordSignals(couple.alice);
  const sides = await ringBob(couple, 'video');
  await expect.poll(() => bobSignals.map(({ type }) => type)).toContain('answer');
  return { ...sides, bobSignals };
}

function dropServerNotices(call: ActiveCall) {
  vi.spyOn(call, 'applyServerCall').mockReturnValue();
}

/** Tells only the server that the call was answered. */
function reportAnswer({ session }: TestClient, { state: { id } }: ActiveCall) {
  return session.account.http.sendRequest('post', '/calls/{id}/answer', { pathParameters: { id } });
}

test('the callee captures and gathers nothing before answering', async ({ couple }) => {
  await exchangeDescriptions(couple);

  expect(couple.bob.device.webRtc).toMatchObject({
    openSources: [],
    latestConnection: { localDescription: null },
  });
});

test('an answered status from the server does not answer for the callee', async ({ couple }) => {
  const { outgoing, incoming } = await exchangeDescriptions(couple);

  await reportAnswer(couple.bob, incoming);
  await waitForPhase(outgoing, 'connecting');
  await couple.bob.chat.delivery.syncNow();

  expect(incoming.state.phase).toBe('incoming');
  expect(couple.bob.device.webRtc.latestConnection?.localDescription).toBeNull();
});

test("the caller does not apply the callee's description during the ring", async ({ couple }) => {
  await exchangeDescriptions(couple);

  expect(couple.alice.device.webRtc.latestConnection?.remoteDescription).toBeNull();
});

test("a call connects when the server's notice of the answer is lost", async ({ couple }) => {
  const { outgoing, incoming } = await exchangeDescriptions(couple);
  dropServerNotices(outgoing);

  await incoming.answerCall();

  await expect.poll(() => outgoing.state.phase).toBe('connected');
});

test('a late notice of the answer does not use the closed connection', async ({ couple }) => {
  const { outgoing, incoming } = await exchangeDescriptions(couple);
  const applyServerCall = outgoing.applyServerCall.bind(outgoing);
  vi.spyOn(outgoing, 'applyServerCall').mockImplementation((serverCall) => {
    outgoing.hangUp();
    applyServerCall(serverCall);
  });

  await reportAnswer(couple.bob, incoming);
  await waitForEndReason(incoming);

  expect(couple.alice.device.webRtc.latestConnection?.remoteDescription).toBeNull();
});

test('each side of a video call sends its microphone and camera', async ({ couple }) => {
  await connectCall(couple, 'video');

  for (const { device } of [couple.alice, couple.bob]) {
    expect(device.webRtc.latestConnection).toMatchObject({
      audioTrack: { kind: 'audio' },
      videoTrack: { kind: 'video' },
    });
  }
});

test('a repeated offer is answered once', async ({ couple }) => {
  const { outgoing, incoming, bobSignals } = await exchangeDescriptions(couple);
  await incoming.answerCall();

  await sendSignal(couple.alice, outgoing, { type: 'offer', offerNumber: 1, sdp: FAKE_SDP });
  await sendSignal(couple.alice, outgoing, { type: 'offer', offerNumber: 2, sdp: FAKE_SDP });

  await expect
    .poll(() => bobSignals.filter(({ type }) => type === 'answer'))
    .toMatchObject([{ offerNumber: 1 }, { offerNumber: 2 }]);
});

test("a cancelled call's waiting signals are not sent", async ({ couple: { alice, bob } }) => {
  const aliceSignals = recordSignals(bob);

  // An open transaction keeps the signals out of the outbox.
  await alice.chat.conversation.runTransaction(async () => {
    const call = await placeCall(alice);
    await expect.poll(() => alice.device.webRtc.latestConnection?.localDescription).toBeTruthy();
    call.hangUp();
  });
  await waitUntilSettled(alice, bob);

  expect(aliceSignals).toEqual([]);
});

test('an app that was killed during the ring asks for a new offer', async ({ couple }) => {
  const { outgoing } = await exchangeDescriptions(couple);
  dropServerNotices(outgoing);

  await couple.bob.relaunch();
  const incoming = await waitForCall(couple.bob);
  await incoming.answerCall();

  await expect.poll(() => outgoing.state.phase).toBe('connected');
  await expect.poll(() => incoming.state.phase).toBe('connected');
});

import { describe, expect, vi } from 'vitest';
import { CONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '../../src/calls/call-state';
import type { TestClient } from '../support';
import {
  connectCall,
  getCallOutcomes,
  placeCall,
  ringBob,
  test,
  waitForCall,
  waitForEndReason,
  waitForPhase,
} from '../support/calls';

/** Expects one call line with `outcome`, and that nothing of the call is left running. */
async function expectEnded(clients: Record<string, TestClient>, outcome: string) {
  for (const client of Object.values(clients)) {
    const { webRtc, callAudio, callUi } = client.device;
    await expect.poll(() => getCallOutcomes(client)).toEqual([outcome]);
    await expect.poll(() => callUi.call).toBeNull();
    expect(webRtc.openSources).toEqual([]);
    expect(webRtc.latestConnection?.connectionState ?? 'closed').toBe('closed');
    expect(callAudio.store.getState().isSessionActive).toBe(false);
  }
}

describe('a call ends on both sides', () => {
  test('as answered after a hang-up', async ({ couple }) => {
    const { outgoing, incoming } = await connectCall(couple, 'video');

    incoming.hangUp();

    expect(await waitForEndReason(outgoing)).toBe('completed');
    await expectEnded(couple, 'answered');
  });

  test('as declined when the callee declines', async ({ couple }) => {
    const { outgoing, incoming } = await ringBob(couple, 'video');

    incoming.hangUp();

    expect(await waitForEndReason(outgoing)).toBe('declined');
    await expectEnded(couple, 'declined');
  });

  test('as declined, with the busy tone, when the callee is busy', async ({ couple }) => {
    couple.bob.device.callUi.isInOtherCall = true;

    const outgoing = await placeCall(couple.alice, 'video');

    expect(await waitForEndReason(outgoing)).toBe('busy');
    expect(couple.alice.device.callAudio.store.getState().tone).toBe('busy');
    await expectEnded(couple, 'declined');
  });

  test('as missed when the caller cancels', async ({ couple }) => {
    const { outgoing, incoming } = await ringBob(couple, 'video');

    outgoing.hangUp();

    expect(await waitForEndReason(incoming)).toBe('cancelled');
    await expectEnded(couple, 'missed');
  });

  test('as missed when the caller cancels during the start request', async ({ couple }) => {
    const { alice } = couple;
    const { http } = alice.session.account;
    const sendRequest = http.sendRequest.bind(http);
    vi.spyOn(http, 'sendRequest').mockImplementation((method, path, options) => {
      if (path === '/calls') alice.chat.calls.store.getState().call?.hangUp();
      return sendRequest(method, path, options);
    });

    await alice.chat.calls.startCall('video');

    await expectEnded(couple, 'missed');
  });

  test('as missed when the caller cancels while the microphone opens', async ({ couple }) => {
    const { alice } = couple;
    const { webRtc } = alice.device;
    const captureMicrophone = webRtc.captureMicrophone.bind(webRtc);
    vi.spyOn(webRtc, 'captureMicrophone').mockImplementation(async () => {
      (await waitForCall(alice)).hangUp();
      return captureMicrophone();
    });

    await alice.chat.calls.startCall('video');

    await expectEnded(couple, 'missed');
  });

  test('as missed after 45 seconds without an answer', async ({ couple, environment }) => {
    const { outgoing } = await ringBob(couple, 'video');

    await environment.advanceClocks(RING_TIMEOUT_MS);

    expect(await waitForEndReason(outgoing)).toBe('unanswered');
    await expectEnded(couple, 'missed');
  });

  test('as failed when a killed peer stays away', async ({ couple, environment }) => {
    const { outgoing } = await connectCall(couple, 'video');

    couple.bob.kill();
    couple.alice.device.webRtc.latestConnection?.setConnectionState('disconnected');
    await environment.advanceClocks(CONNECT_TIMEOUT_MS);

    expect(await waitForEndReason(outgoing)).toBe('failed');
    await couple.bob.launch();
    await expectEnded(couple, 'failed');
  });

  test('as failed as soon as a killed peer is launched again', async ({ couple }) => {
    await connectCall(couple, 'video');

    await couple.bob.relaunch();

    await expectEnded(couple, 'failed');
  });

  test('after a hang-up that was made offline', async ({ couple }) => {
    const { outgoing } = await connectCall(couple);

    couple.alice.setOffline(true);
    outgoing.hangUp();
    await couple.alice.device.clock.waitUntilIdle();
    couple.alice.setOffline(false);

    await expectEnded(couple, 'answered');
  });

  test('after a hang-up whose event was missed', async ({ couple }) => {
    const { outgoing } = await connectCall(couple);

    couple.bob.setOffline(true);
    outgoing.hangUp();
    await expectEnded({ alice: couple.alice }, 'answered');
    couple.bob.setOffline(false);

    await expectEnded(couple, 'answered');
  });

  test('when one side unpairs', async ({ couple }) => {
    await connectCall(couple, 'video');

    await couple.bob.session.pairing.leavePair();

    await expect.poll(() => couple.alice.device.webRtc.openSources).toEqual([]);
    expect(couple.bob.device.webRtc.openSources).toEqual([]);
  });
});

describe('a connected call survives', () => {
  test('the ring timeout', async ({ couple, environment }) => {
    const { outgoing, incoming } = await connectCall(couple);

    await environment.advanceClocks(RING_TIMEOUT_MS);

    expect([outgoing.state.phase, incoming.state.phase]).toEqual(['connected', 'connected']);
  });

  test.for(['alice', 'bob'] as const)('an interruption seen by %s', async (name, { couple }) => {
    await connectCall(couple);
    const call = await waitForCall(couple[name]);

    couple[name].device.webRtc.latestConnection?.setConnectionState('disconnected');

    expect(call.state.phase).toBe('reconnecting');
    await waitForPhase(call, 'connected');
  });
});

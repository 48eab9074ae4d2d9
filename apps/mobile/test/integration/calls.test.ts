import { setTimeout } from 'node:timers/promises';
import { describe, expect, vi } from 'vitest';
import { createNetworkError } from '../../src/api/api-error';
import { waitForState } from '../support';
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
import { FAKE_CANDIDATE, FAKE_SDP } from '../support/fakes/fake-webrtc';

const SLOW_REQUEST_MS = 1000;

describe('placing a call', () => {
  test('the caller hears the ringback until the answer', async ({ couple }) => {
    const { store } = couple.alice.device.callAudio;
    const { outgoing, incoming } = await ringBob(couple);
    expect(store.getState().tone).toBe('ringback');

    await incoming.answerCall();
    await waitForPhase(outgoing, 'connected');

    expect(store.getState().tone).toBeNull();
  });

  test('the server stores no SDP and no candidate', async ({ couple: { alice, bob }, server }) => {
    bob.kill();
    await placeCall(alice);
    const fetchSignals = async () =>
      (await server.fetchStoredData(alice.pairId)).envelopes.filter(
        ({ kind }) => kind === 'callSignal',
      );
    // The offer, the media state and a candidate.
    await expect.poll(fetchSignals).toHaveLength(3);

    const signals = await fetchSignals();
    const decodedTexts = signals.map(({ ciphertext }) => atob(ciphertext));
    const serverData = JSON.stringify([signals, decodedTexts, server.output]);
    expect(serverData).not.toContain(FAKE_SDP);
    expect(serverData).not.toContain(FAKE_CANDIDATE);
  });

  test('calling each other at once gives one call', async ({ couple: { alice, bob } }) => {
    await bob.session.subscription.purchase();

    const [aliceCall, bobCall] = await Promise.all([placeCall(alice), placeCall(bob)]);
    await waitForPhase(aliceCall, 'connected');
    await waitForPhase(bobCall, 'connected');
    aliceCall.hangUp();

    expect(bobCall.state.id).toBe(aliceCall.state.id);
    await expect.poll(() => getCallOutcomes(bob)).toEqual(['answered']);
  });

  test('a call connects when the response to its start is lost', async ({ couple }) => {
    const { http } = couple.alice.session.account;
    const sendRequest = http.sendRequest.bind(http);
    let startCount = 0;
    vi.spyOn(http, 'sendRequest').mockImplementation(async (method, path, options) => {
      const response = await sendRequest(method, path, options);
      if (path === '/calls' && ++startCount === 1) throw createNetworkError('no response');
      return response;
    });

    (await connectCall(couple)).outgoing.hangUp();

    await expect.poll(() => getCallOutcomes(couple.bob)).toEqual(['answered']);
  });

  test("a redial does not overtake the cancelled call's slow start", async ({ couple }) => {
    const { alice, bob } = couple;
    const { http } = alice.session.account;
    const sendRequest = http.sendRequest.bind(http);
    let startCount = 0;
    vi.spyOn(http, 'sendRequest').mockImplementation(async (method, path, options) => {
      if (path === '/calls' && ++startCount === 1) await setTimeout(SLOW_REQUEST_MS);
      return sendRequest(method, path, options);
    });
    const firstStart = alice.chat.calls.startCall('voice');
    await expect.poll(() => startCount).toBe(1);
    (await waitForCall(alice)).hangUp();

    const redial = await placeCall(alice);
    await firstStart;

    await expect.poll(() => getCallOutcomes(bob)).toEqual(['missed']);
    await waitForPhase(redial, 'ringing');
  });

  test('a refusal by the server asks for a subscription', async ({ couple: { bob } }) => {
    const listener = vi.fn();
    bob.chat.calls.subscriptionRequired.subscribe(listener);
    await bob.session.subscription.refresh();
    bob.session.subscription.store.setState({ canPlaceCalls: true });

    await bob.chat.calls.startCall('video');

    expect(listener).toHaveBeenCalledExactlyOnceWith('video');
    expect(bob.chat.calls.store.getState().call).toBeNull();
  });

  test('an offline phone starts no call', async ({ couple: { alice } }) => {
    alice.setOffline(true);

    await alice.chat.calls.startCall('voice');

    expect(alice.chat.calls.notices.store.getState().notice).toBe('offline');
    expect(alice.chat.calls.store.getState().call).toBeNull();
  });

  test.for(['microphone', 'camera'] as const)(
    'a denied %s starts no video call',
    async (permission, { couple: { alice } }) => {
      alice.device.permissions.setStatus(permission, 'blocked');

      await alice.chat.calls.startCall('video');

      expect(alice.chat.calls.notices.store.getState().notice).toBe(permission);
      expect(alice.chat.calls.store.getState().call).toBeNull();
    },
  );
});

describe("while the partner's new key is not accepted", () => {
  test.beforeEach(async ({ couple: { alice, bob } }) => {
    await bob.reinstall();
    await bob.signIn();
    await waitForState(bob.session.chat, (chat) => chat);
    await waitForState(alice.chat.conversation.store, (record) => record.pendingPartnerKey);
  });

  test('no call can be placed', async ({ couple: { alice } }) => {
    await alice.chat.calls.startCall('voice');

    expect(alice.chat.calls.notices.store.getState().notice).toBe('keyChanged');
    expect(alice.chat.calls.store.getState().call).toBeNull();
  });

  test('a call from the partner is refused', async ({ couple: { alice, bob } }) => {
    const showIncomingCall = vi.spyOn(alice.device.callUi, 'showIncomingCall');
    await bob.session.subscription.purchase();

    expect(await waitForEndReason(await placeCall(bob))).toBe('failed');
    expect(showIncomingCall).not.toHaveBeenCalled();
  });
});

describe('controls', () => {
  test('muting silences the track and tells the partner', async ({ couple }) => {
    const { outgoing, incoming } = await connectCall(couple);

    outgoing.media.setMuted(true);

    expect(couple.alice.device.webRtc.latestConnection?.audioTrack?.enabled).toBe(false);
    await expect.poll(() => incoming.partnerMedia.getState().isMuted).toBe(true);
  });

  test('a video call can be answered without the camera', async ({ couple }) => {
    const { incoming } = await ringBob(couple, 'video');

    await incoming.answerCall({ usesCamera: false });
    await waitForPhase(incoming, 'connected');

    expect(couple.bob.device.webRtc.openSources).toEqual(['microphone']);
  });

  test('a video call connects without video when the camera is denied', async ({ couple }) => {
    couple.bob.device.permissions.setStatus('camera', 'blocked');

    await connectCall(couple, 'video');

    expect(couple.bob.chat.calls.notices.store.getState().notice).toBe('camera');
    expect(couple.bob.device.webRtc.openSources).toEqual(['microphone']);
  });

  test('switching the camera releases the previous one', async ({ couple }) => {
    const { outgoing } = await connectCall(couple, 'video');

    await outgoing.media.switchCamera();

    expect(couple.alice.device.webRtc.openSources).toEqual(['microphone', 'environment']);
  });

  test('the camera pauses while the app is in the background', async ({ couple }) => {
    const { incoming } = await connectCall(couple, 'video');
    const isCameraOn = () => incoming.partnerMedia.getState().isCameraOn;
    await expect.poll(isCameraOn).toBe(true);

    couple.alice.setAppStatus('background');
    await expect.poll(isCameraOn).toBe(false);
    couple.alice.setAppStatus('active');
    await expect.poll(isCameraOn).toBe(true);
  });

  test('a camera that fails to open leaves the call connected', async ({ couple }) => {
    const { outgoing } = await connectCall(couple);
    vi.spyOn(couple.alice.device.webRtc, 'captureCamera').mockRejectedValue(new Error('in use'));

    await outgoing.media.setCameraOn(true);

    expect(couple.alice.chat.calls.notices.store.getState().notice).toBe('cameraFailed');
    expect(outgoing.state.phase).toBe('connected');
  });

  test('video uses the speaker unless a headset is connected', async ({ couple }) => {
    couple.bob.device.callUi.isHeadsetConnected = true;

    await connectCall(couple, 'video');

    expect(couple.alice.device.callAudio.store.getState().isSpeakerOn).toBe(true);
    expect(couple.bob.device.callAudio.store.getState().isSpeakerOn).toBe(false);
  });
});

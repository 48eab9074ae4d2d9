import { CONNECT_TIMEOUT_MS } from '../../src/calls/call-state';
import { expect, test } from '../support/browser';
import { startTrial } from '../support/browser/billing';
import {
  connectCall,
  expectMediaToArrive,
  getCallScreen,
  getSystemCallScreen,
  listLiveTrackKinds,
  placeCall,
  readConnectionStats,
  ringPhone,
  waitForPushConnection,
} from '../support/browser/calls';

test('acceptance 8: a call opens the Paywall, and rings after the trial starts', async ({
  couple: { alice, bob },
}) => {
  await alice.getButton('calls.lockedVideoCall').click();
  await expect(alice.getText('subscription.headline')).toBeVisible();
  await expect(getCallScreen(bob)).toBeHidden();

  await alice.getButton('subscription.startTrial').click();
  await expect(bob.getText('calls.status.incomingVideo')).toBeVisible();
  await expect(alice.getText('calls.status.ringing')).toBeVisible();

  await bob.getButton('calls.answer').click();
  await expectMediaToArrive([alice, bob], ['audio', 'video']);
});

test('acceptance 9: a locked phone without a subscription rings, answers and has audio', async ({
  couple: { alice, bob },
}) => {
  await startTrial(alice);
  await expect(bob.getButton('calls.lockedVoiceCall')).toBeVisible();
  await waitForPushConnection(bob);
  await bob.setDeviceState({ isLocked: true });
  await bob.page.waitForFunction(() => !window.phone.session.socket.isConnected);

  await placeCall(alice, 'voice');
  await expect(getSystemCallScreen(bob)).toContainText('Alice');
  await getSystemCallScreen(bob).getByRole('button', { name: 'Accept' }).click();

  await expectMediaToArrive([alice, bob], ['audio']);
});

test('acceptance 9: an answer given before the app has started connects the call', async ({
  couple: { alice, bob },
}) => {
  await startTrial(alice);
  await waitForPushConnection(bob);
  await bob.setDeviceState({ isLocked: true });
  await bob.kill();

  await placeCall(alice, 'voice');
  await getSystemCallScreen(bob).getByRole('button', { name: 'Accept' }).click();
  await bob.page.evaluate(() => window.phone.launchApp());

  await expectMediaToArrive([alice, bob], ['audio']);
});

test('a cancelled call stops the ring and leaves a line that calls back', async ({
  couple: { alice, bob },
}) => {
  await Promise.all([startTrial(alice), startTrial(bob), waitForPushConnection(bob)]);
  await bob.kill();
  await placeCall(alice, 'voice');
  await expect(getSystemCallScreen(bob)).toBeVisible();

  await alice.getButton('calls.end').click();
  await expect(getSystemCallScreen(bob)).toBeHidden();
  await bob.launch();
  await bob.page.getByRole('button').and(bob.page.getByTestId('system-line')).click();

  await expect(alice.getText('calls.status.incomingVoice')).toBeVisible();
});

test('a ringing phone captures nothing and gathers no candidate', async ({
  couple: { alice, bob },
}) => {
  await ringPhone(alice, bob, 'video');
  await bob.getButton('calls.answer').click({ trial: true });

  const gatheringState = await bob.page.evaluate(
    () => window.phone.platform.webRtc.latestConnection?.iceGatheringState,
  );
  expect(gatheringState).toBe('new');
  expect(await listLiveTrackKinds(bob)).toEqual([]);
});

test('an app that restarts during the ring connects the call', async ({
  couple: { alice, bob },
}) => {
  await ringPhone(alice, bob, 'video');
  await bob.getButton('calls.answer').click({ trial: true });

  await bob.kill();
  await bob.launch();
  await bob.getButton('calls.answer').click();

  await expectMediaToArrive([alice, bob], ['audio', 'video']);
});

test('a network change during the ring leaves the call able to connect', async ({
  couple: { alice, bob },
}) => {
  await ringPhone(alice, bob, 'voice');

  await alice.setDeviceState({ isWifi: false });
  await bob.setDeviceState({ isWifi: false });
  await bob.getButton('calls.answer').click();

  await expectMediaToArrive([alice, bob], ['audio']);
});

test('hanging up releases both cameras and microphones', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'video');
  await expect.poll(() => listLiveTrackKinds(bob)).toEqual(['audio', 'video']);

  await alice.getButton('calls.end').click();

  for (const phone of [alice, bob]) {
    await expect(getCallScreen(phone)).toBeHidden();
    expect(await listLiveTrackKinds(phone)).toEqual([]);
  }
});

test('the camera turns on and off in a voice call', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'voice');
  const cameraSwitch = bob.getByRole('switch', 'calls.camera');

  await cameraSwitch.click();
  await expectMediaToArrive([alice], ['video']);
  await expect(alice.page.getByTestId('main-video')).toBeVisible();

  await cameraSwitch.click();
  await expect(alice.page.getByTestId('main-video')).toBeHidden();
  expect(await listLiveTrackKinds(bob)).toEqual(['audio']);
});

test("each phone plays the partner's audio and video as one stream", async ({
  couple: { alice, bob },
}) => {
  await connectCall(alice, bob, 'video');

  for (const { page } of [alice, bob]) {
    const trackCounts = await page.evaluate(() =>
      window.phone.platform.webRtc.latestConnection
        ?.getRemoteStreams()
        .map((stream) => stream.getTracks().length),
    );
    expect(trackCounts).toEqual([2]);
  }
});

test('the speaker switch changes the audio route', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'voice');

  await alice.getByRole('switch', 'calls.speaker').click();

  expect(
    await alice.page.evaluate(() => window.phone.platform.callAudio.store.getState()),
  ).toMatchObject({ isSpeakerOn: true });
});

test('a dragged self-view settles in the nearest corner', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'video');
  const selfView = alice.getByRole('img', 'calls.selfView');

  await selfView.hover();
  await alice.page.mouse.down();
  await alice.page.mouse.move(120, 520, { steps: 20 });
  await alice.page.mouse.up();

  await expect.poll(() => selfView.boundingBox()).toMatchObject({ x: 16 });
  expect((await selfView.boundingBox())?.y).toBeGreaterThan(480);
});

test('a minimized call continues while the user chats', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'voice');

  await alice.getButton('calls.minimize').click();
  await alice.page.getByRole('textbox').fill('Still here');
  await alice.getButton('chat.send').click();
  await expectMediaToArrive([alice, bob], ['audio']);
  await alice.getText('calls.returnToCall').click();

  await expect(alice.getText('calls.encryptedConnected')).toBeVisible();
});

test('a server restart does not drop a call', async ({ couple: { alice, bob }, server }) => {
  await connectCall(alice, bob, 'voice');

  await server.kill();
  try {
    await expectMediaToArrive([alice, bob], ['audio']);
  } finally {
    await server.start();
  }

  await alice.getByRole('switch', 'calls.mute').click();
  await expect(bob.getText('calls.partnerMuted', { name: 'Alice' })).toBeVisible();
  await expectMediaToArrive([alice], ['audio']);
});

test('a network change restarts ICE and keeps the media', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'video');
  const { iceUsername } = await readConnectionStats(bob);

  await bob.setDeviceState({ isWifi: false });

  await expect.poll(() => readConnectionStats(bob)).not.toMatchObject({ iceUsername });
  await expectMediaToArrive([alice, bob], ['audio', 'video']);
});

test('a call with a killed peer reconnects, then drops', async ({
  couple: { alice, bob },
  advanceClocks,
}) => {
  await connectCall(alice, bob, 'video');

  await bob.kill();
  await expect(alice.getText('calls.status.reconnecting')).toBeVisible();
  await advanceClocks(CONNECT_TIMEOUT_MS);

  await expect(getCallScreen(alice)).toContainText(alice.t('calls.status.dropped'));
  expect(await listLiveTrackKinds(alice)).toEqual([]);
});

import { expect } from 'vitest';
import { ORPHAN_SEARCH_DELAY_MS } from '../../src/attachments/attachment-storage';
import { MAX_VOICE_DURATION_MS } from '../../src/attachments/limits';
import { SECOND_MS } from '../../src/utils/time';
import { test, waitForState } from '../support';
import { ringBob } from '../support/calls';
import { RECORDED_AUDIO } from '../support/fakes/fake-media';
import { listFiles, readAttachment, waitForAttachment } from '../support/media/attachment-actions';
import type { TestClient } from '../support/test-client';
import type { Couple } from '../support/test-environment';

async function recordAudio(client: TestClient, durationMs = 5 * SECOND_MS) {
  const { voiceRecorder } = client.chat.attachments;
  await voiceRecorder.startRecording();
  client.device.clock.advance(durationMs);
  for (const decibels of [-50, -10]) client.device.media.audioRecorder.emitLevel?.(decibels);
  return voiceRecorder;
}

async function readVoiceNote(client: TestClient) {
  const { id } = await client.waitForMessage({ type: 'voice' });
  return String(await readAttachment(client, id));
}

async function playReceivedNote({ alice, bob }: Couple) {
  await (await recordAudio(alice)).sendRecording();
  const note = await waitForAttachment(bob, (await bob.waitForMessage({ type: 'voice' })).id);
  const { voicePlayer } = bob.chat.attachments;
  await voicePlayer.playFile(note);
  return { note, voicePlayer, audioPlayer: bob.device.media.audioPlayer };
}

test('a voice note arrives with its sound, duration and waveform', async ({
  couple: { alice, bob },
}) => {
  await (await recordAudio(alice)).sendRecording();

  const { attachment } = await bob.waitForMessage({ type: 'voice' });
  expect(await readVoiceNote(bob)).toBe(RECORDED_AUDIO);
  expect(attachment?.durationMs).toBeGreaterThanOrEqual(5 * SECOND_MS);
  expect([...new Set(attachment?.waveform)]).toEqual([0, 100]);
});

test('a recording survives the background and a restart', async ({ couple: { alice, bob } }) => {
  const recorder = await recordAudio(alice);
  alice.setAppStatus('background');
  await waitForState(recorder.store, ({ draft }) => draft);
  expect(alice.device.media.audioRecorder.emitLevel).toBeNull();

  alice.setAppStatus('active');
  await alice.relaunch();
  alice.device.clock.advance(ORPHAN_SEARCH_DELAY_MS);
  await bob.waitForMessage({ id: await alice.chat.messages.sendText('Back again') });
  await alice.chat.attachments.voiceRecorder.sendRecording();
  expect(await readVoiceNote(bob)).toBe(RECORDED_AUDIO);
});

test('a recording does not start in the background', async ({ couple: { alice } }) => {
  alice.setAppStatus('background');
  await alice.chat.attachments.voiceRecorder.startRecording();
  expect(alice.device.media.audioRecorder.emitLevel).toBeNull();
});

test('a recording does not start once a call rings', async ({ couple }) => {
  await couple.alice.session.subscription.purchase();
  await ringBob(couple);
  await couple.bob.chat.attachments.voiceRecorder.startRecording();
  expect(couple.bob.device.media.audioRecorder.emitLevel).toBeNull();
});

test('a full disk does not lose a recording', async ({ couple: { alice, bob } }) => {
  const recorder = await recordAudio(alice);
  alice.device.media.files.freeSpace = 0;
  await expect(recorder.sendRecording()).rejects.toMatchObject({ code: 'disk_full' });

  alice.device.media.files.freeSpace = Infinity;
  await recorder.sendRecording();
  expect(await readVoiceNote(bob)).toBe(RECORDED_AUDIO);
});

test('a recording stops at the duration limit and is kept', async ({ couple: { alice } }) => {
  const recorder = await recordAudio(alice, MAX_VOICE_DURATION_MS);
  await expect.poll(() => recorder.store.getState().draft).not.toBeNull();
});

test('a discarded recording leaves no file', async ({ couple: { alice } }) => {
  const recorder = await recordAudio(alice);
  await recorder.stopRecording();
  await recorder.discardRecording();
  expect(listFiles(alice)).toEqual([]);
});

test('playback resumes where it paused, at the chosen speed', async ({ couple }) => {
  const { note, voicePlayer, audioPlayer } = await playReceivedNote(couple);
  audioPlayer.requests[0]?.onProgress(1200);
  await voicePlayer.pausePlayback();
  expect(audioPlayer.requests).toEqual([]);

  await Promise.all([voicePlayer.playFile(note), voicePlayer.cycleSpeed()]);
  expect(audioPlayer.requests).toMatchObject([{ positionMs: 1200, speed: 1.5 }]);
});

test('an unsend stops the playback', async ({ couple }) => {
  const { note, audioPlayer } = await playReceivedNote(couple);
  expect(audioPlayer.requests).toHaveLength(1);
  await couple.alice.chat.messages.unsendMessage(note.id);
  await expect.poll(() => audioPlayer.requests).toEqual([]);
});

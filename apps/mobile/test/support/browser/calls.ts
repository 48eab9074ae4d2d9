import { expect, type Locator } from '@playwright/test';
import type { CallKind } from '../../../src/platform/call-ui';
import { startTrial } from './billing';
import type { TestPhone } from './test-phone';

type MediaKind = 'audio' | 'video';

interface ConnectionStats {
  dtlsState?: string;
  /** Changes with each ICE restart. */
  iceUsername?: string;
  candidateType?: string;
  /** Audio packets, but video frames: bandwidth probes also count as video packets. */
  receivedCounts: Record<MediaKind, number>;
}

export function readConnectionStats({ page }: TestPhone): Promise<ConnectionStats> {
  return page.evaluate(async () => {
    const report = await window.phone.platform.webRtc.latestConnection?.getStats();
    const stats = [...(report?.values() ?? [])];
    const transport = stats.find(({ type }) => type === 'transport');
    const candidatePair = report?.get(transport?.selectedCandidatePairId);
    const inbound = stats.filter(({ type }) => type === 'inbound-rtp');
    return {
      dtlsState: transport?.dtlsState,
      iceUsername: transport?.iceLocalUsernameFragment,
      candidateType: report?.get(candidatePair?.localCandidateId)?.candidateType,
      receivedCounts: {
        audio: inbound.find(({ kind }) => kind === 'audio')?.packetsReceived ?? 0,
        video: inbound.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
      },
    };
  });
}

/** Expects DTLS to be connected, and new media of each kind to arrive on each phone. */
export async function expectMediaToArrive(phones: TestPhone[], kinds: MediaKind[]): Promise<void> {
  for (const phone of phones) {
    await expect.poll(() => readConnectionStats(phone)).toMatchObject({ dtlsState: 'connected' });
    for (const kind of kinds) {
      const readCount = async () => (await readConnectionStats(phone)).receivedCounts[kind];
      await expect.poll(readCount).toBeGreaterThan((await readCount()) + 3);
    }
  }
}

export async function placeCall(phone: TestPhone, kind: CallKind): Promise<void> {
  await phone.getButton(`calls.${kind}Call`).click();
}

/** Resolves when the callee's phone rings and has applied the caller's offer. */
export async function ringPhone(caller: TestPhone, callee: TestPhone, kind: CallKind) {
  await startTrial(caller);
  await placeCall(caller, kind);
  await callee.page.waitForFunction(
    () => window.phone.platform.webRtc.latestConnection?.remoteDescription,
  );
}

export async function connectCall(caller: TestPhone, callee: TestPhone, kind: CallKind) {
  await ringPhone(caller, callee, kind);
  await callee.getButton('calls.answer').click();
  await expectMediaToArrive([caller, callee], ['audio']);
}

export async function waitForPushConnection({ page }: TestPhone): Promise<void> {
  await page.waitForFunction(() => window.phone.platform.push.store.getState().isConnected);
}

export function getCallScreen({ page }: TestPhone): Locator {
  return page.getByTestId('call-screen');
}

export function getSystemCallScreen({ page }: TestPhone): Locator {
  return page.getByRole('region', { name: 'System call screen' });
}

export function listLiveTrackKinds({ page }: TestPhone): Promise<string[]> {
  return page.evaluate(() => window.phone.platform.webRtc.listLiveTrackKinds());
}

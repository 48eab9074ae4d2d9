import { expect } from 'vitest';
import type { ActiveCall } from '../../src/calls/active-call';
import type { CallPhase, EndReason } from '../../src/calls/call-state';
import type { Signal } from '../../src/calls/signalling';
import { enqueuePayload } from '../../src/messaging/sending/outbox';
import type { CallKind } from '../../src/platform/call-ui';
import { test as baseTest, type TestClient, waitForState } from '.';
import type { Couple } from './test-environment';

interface CallSides {
  outgoing: ActiveCall;
  incoming: ActiveCall;
}

/** In this `couple`, Alice has a subscription and Bob has none. */
export const test = baseTest.extend<{ couple: Couple }>({
  couple: async ({ environment }, provide) => {
    const couple = await environment.createCouple();
    expect(await couple.alice.session.subscription.purchase()).toBe('unlocked');
    await waitForState(couple.bob.device.push.store, (push) => push.isConnected);
    await provide(couple);
  },
});

export function waitForCall(client: TestClient): Promise<ActiveCall> {
  return waitForState(client.chat.calls.store, ({ call }) => call?.state.phase !== 'ended' && call);
}

export async function waitForPhase(call: ActiveCall, expected: CallPhase): Promise<void> {
  await expect.poll(() => call.state).toMatchObject({ phase: expected });
}

export function waitForEndReason(call: ActiveCall): Promise<EndReason> {
  return waitForState(call.store, (state) => state.endReason);
}

export async function placeCall(client: TestClient, kind: CallKind = 'voice'): Promise<ActiveCall> {
  const [call] = await Promise.all([waitForCall(client), client.chat.calls.startCall(kind)]);
  return call;
}

export async function ringBob({ alice, bob }: Couple, kind?: CallKind): Promise<CallSides> {
  const outgoing = await placeCall(alice, kind);
  const incoming = await waitForCall(bob);
  await waitForPhase(outgoing, 'ringing');
  return { outgoing, incoming };
}

export async function connectCall(couple: Couple, kind?: CallKind): Promise<CallSides> {
  const { outgoing, incoming } = await ringBob(couple, kind);
  await incoming.answerCall();
  await waitForPhase(outgoing, 'connected');
  await waitForPhase(incoming, 'connected');
  return { outgoing, incoming };
}

/** Returns a list that collects the signals that `client` receives from now on. */
export function recordSignals(client: TestClient): Signal[] {
  const signals: Signal[] = [];
  const { callSignalReceived } = client.chat.delivery.receiver;
  callSignalReceived.subscribe(({ signal }) => signals.push(signal as Signal));
  return signals;
}

export function sendSignal(client: TestClient, call: ActiveCall, signal: Signal): Promise<void> {
  return client.chat.conversation.runTransaction((transaction) =>
    enqueuePayload(transaction, { type: 'callSignal', callId: call.state.id, signal }),
  );
}

/** Returns the outcome of each call line in the chat, which is that of the server's CallLog. */
export function getCallOutcomes(client: TestClient): string[] {
  return client
    .getMessages()
    .flatMap(({ systemEvent }) => (systemEvent?.type === 'call' ? [systemEvent.outcome] : []));
}

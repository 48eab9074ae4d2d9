import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type CallEvent,
  type CallRole,
  canRedial,
  createCallState,
  reduceCallState,
} from './call-state';

const partnerRinging = { type: 'partnerRinging' } as const;
const answered = { type: 'answered' } as const;
const joined = { type: 'joined', id: 'partner-call' } as const;
const connected = { type: 'mediaConnected', time: 1000 } as const;
const interrupted = { type: 'mediaInterrupted' } as const;
const hungUp = { type: 'hungUp' } as const;
const timedOut = { type: 'timedOut' } as const;
const busy = { type: 'ended', reason: 'busy' } as const;

function applyEvents(role: CallRole, events: readonly CallEvent[]) {
  return events.reduce(reduceCallState, createCallState('own-call', 'voice', role));
}

test.each([
  ['calling', []],
  ['ringing', [partnerRinging]],
  ['connecting', [partnerRinging, answered]],
  ['connected', [partnerRinging, answered, connected]],
  ['reconnecting', [partnerRinging, answered, connected, interrupted]],
])('an outgoing call reaches %s', (expected, events) => {
  expect(applyEvents('caller', events).phase).toBe(expected);
});

test.each([
  ['cancelled', 'caller', [partnerRinging, hungUp]],
  ['declined', 'callee', [hungUp]],
  ['completed', 'callee', [answered, connected, hungUp]],
  ['unanswered', 'caller', [timedOut]],
  ['failed', 'caller', [answered, timedOut]],
  ['failed', 'callee', [answered, connected, interrupted, timedOut]],
] as const)('a call ends as %s for the %s', (expected, role, events) => {
  expect(applyEvents(role, events).endReason).toBe(expected);
});

test('server notices that arrive after the media do not move a call back', () => {
  expect(applyEvents('caller', [connected, partnerRinging, answered]).phase).toBe('connected');
});

test('a reconnection does not restart the duration', () => {
  const events = [answered, connected, interrupted, { ...connected, time: 9000 }];

  expect(applyEvents('caller', events)).toMatchObject({ phase: 'connected', connectedAt: 1000 });
});

test('joining makes the caller the callee of the other call', () => {
  expect(applyEvents('caller', [joined])).toMatchObject({ id: 'partner-call', role: 'callee' });
});

test('only a caller who did not get through can redial', () => {
  expect(canRedial(applyEvents('caller', [busy]))).toBe(true);
  expect(canRedial(applyEvents('caller', [hungUp]))).toBe(false);
  expect(canRedial(applyEvents('callee', [busy]))).toBe(false);
});

describe('for any sequence of events', () => {
  const eventSequences = fc.array(
    fc.constantFrom<CallEvent>(
      partnerRinging,
      answered,
      joined,
      connected,
      interrupted,
      hungUp,
      timedOut,
      busy,
    ),
  );
  const checkProperty = (assertProperty: (events: CallEvent[]) => void) =>
    fc.assert(fc.property(eventSequences, assertProperty), { seed: 1, numRuns: 500 });

  test('an ending is final', () => {
    checkProperty((events) => {
      const ended = applyEvents('caller', [...events, hungUp]);
      expect(events.reduce(reduceCallState, ended)).toBe(ended);
    });
  });

  test('an incoming call never connects without an answer', () => {
    checkProperty((events) => {
      const otherEvents = events.filter((event) => event !== answered);
      expect(['incoming', 'ended']).toContain(applyEvents('callee', otherEvents).phase);
    });
  });
});

import type { Schemas } from '../api/types';
import type { CallKind } from '../platform/call-ui';
import { SECOND_MS } from '../utils/time';

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

export type CallRole = 'caller' | 'callee';

export type EndReason = Schemas['EndCall']['reason'];

/**
 * ```
 * calling → ringing ┐
 *          incoming ┴→ connecting → connected ⇄ reconnecting
 * ```
 * Every phase can also become `ended`, which is final.
 */
export type CallPhase =
  'calling' | 'ringing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export interface CallState {
  id: string;
  /** How the call began. Either side can turn its camera on or off later. */
  kind: CallKind;
  role: CallRole;
  phase: CallPhase;
  /** The phone's wall time when media first connected. */
  connectedAt: number | null;
  endReason: EndReason | null;
}

export type CallEvent =
  | { type: 'partnerRinging' }
  | { type: 'answered' }
  /** Both people called at once, and the server joined this phone to the partner's call. */
  | { type: 'joined'; id: string }
  | { type: 'mediaConnected'; time: number }
  | { type: 'mediaInterrupted' }
  | { type: 'hungUp' }
  | { type: 'timedOut' }
  | { type: 'ended'; reason: EndReason };

export function createCallState(id: string, kind: CallKind, role: CallRole): CallState {
  const phase = role === 'caller' ? 'calling' : 'incoming';
  return { id, kind, role, phase, connectedAt: null, endReason: null };
}

export function isAwaitingAnswer({ phase }: CallState): boolean {
  return phase === 'calling' || phase === 'ringing' || phase === 'incoming';
}

/** Whether the ending is one after which the caller is offered another try. */
export function canRedial({ role, endReason }: CallState): boolean {
  const isUnsuccessful = endReason !== null && endReason !== 'completed';
  return role === 'caller' && isUnsuccessful && endReason !== 'cancelled';
}

function endWithReason(state: CallState, endReason: EndReason): CallState {
  return { ...state, phase: 'ended', endReason };
}

/** Returns `state` itself when `event` does not apply to its phase. */
export function reduceCallState(state: CallState, event: CallEvent): CallState {
  const { phase } = state;
  if (phase === 'ended') return state;

  switch (event.type) {
    case 'partnerRinging':
      return phase === 'calling' ? { ...state, phase: 'ringing' } : state;
    case 'answered':
      return isAwaitingAnswer(state) ? { ...state, phase: 'connecting' } : state;
    case 'joined':
      if (phase !== 'calling') return state;
      return { ...state, id: event.id, role: 'callee', phase: 'connecting' };
    case 'mediaConnected':
      // Media can reach the caller before the server's notice of the answer does.
      if (phase === 'incoming' || phase === 'connected') return state;
      return { ...state, phase: 'connected', connectedAt: state.connectedAt ?? event.time };
    case 'mediaInterrupted':
      return phase === 'connected' ? { ...state, phase: 'reconnecting' } : state;
    case 'hungUp':
      if (!isAwaitingAnswer(state)) return endWithReason(state, 'completed');
      return endWithReason(state, phase === 'incoming' ? 'declined' : 'cancelled');
    case 'timedOut':
      if (phase === 'connected') return state;
      return endWithReason(state, isAwaitingAnswer(state) ? 'unanswered' : 'failed');
    case 'ended':
      return endWithReason(state, event.reason);
  }
}

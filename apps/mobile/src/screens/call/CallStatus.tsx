import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallState, EndReason } from '../../calls/call-state';
import { Text, type TextProps } from '../../components/Text';
import { useAnnouncement, useNow } from '../../hooks';
import { formatClockDuration } from '../../i18n/formatters';

/** Under a second, so that timer drift never makes the counter skip one. */
const TICK_INTERVAL_MS = 500;

const PHASE_KEYS = {
  calling: 'calls.status.calling',
  ringing: 'calls.status.ringing',
  incoming: 'calls.status.incomingVoice',
  connecting: 'calls.status.connecting',
  connected: 'calls.status.connected',
  reconnecting: 'calls.status.reconnecting',
  ended: 'calls.status.ended',
} as const;

const END_REASON_KEYS: Partial<Record<EndReason, ParseKeys>> = {
  unanswered: 'calls.status.unanswered',
  declined: 'calls.status.declined',
  busy: 'calls.status.busy',
  failed: 'calls.status.failed',
};

function getStatusKey({ phase, kind, endReason, connectedAt }: CallState): ParseKeys {
  if (phase === 'incoming' && kind === 'video') return 'calls.status.incomingVideo';
  if (endReason === 'failed' && connectedAt !== null) return 'calls.status.dropped';
  return (endReason && END_REASON_KEYS[endReason]) ?? PHASE_KEYS[phase];
}

/** The call's phase or ending, or its duration while it is connected. */
export function CallStatus({ state, ...props }: { state: CallState } & TextProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const statusText = t(getStatusKey(state));
  useAnnouncement(statusText);

  const connectedAt = state.phase === 'connected' ? state.connectedAt : null;
  return (
    <Text testID="call-status" isCentered isTabular {...props}>
      {connectedAt === null ? statusText : formatClockDuration(now - connectedAt)}
    </Text>
  );
}

/** Sorts after every digit, so queued messages come last. */
export const QUEUED_SORT_PREFIX = '~';
/** Sorts after every message. */
export const END_SORT_KEY = '~~';

export const SORT_KEY_PATTERN = /^\d{14} [0-9a-f-]{36} \d{10}$/;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Returns a string whose order is the display order: time, then sender, then sequence number. */
export function buildSortKey(sentAt: number, senderId: string, sequenceNumber: number): string {
  return `${padNumber(sentAt, 14)} ${senderId} ${padNumber(sequenceNumber, 10)}`;
}

/** For a row that has no envelope. Its own id makes the key unique. */
export function buildLocalSortKey(time: number, messageId: string): string {
  return buildSortKey(time, messageId, 0);
}

export function buildQueuedSortKey(outboxId: number): string {
  return QUEUED_SORT_PREFIX + padNumber(outboxId, 14);
}

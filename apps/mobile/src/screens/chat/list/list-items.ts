import type { Message } from '../../../database/message';
import { MINUTE_MS } from '../../../utils/time';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

/**
 * Separators are part of the message below them. As items of their own they would move when an
 * older page loads, and take the scroll position with them.
 */
export interface ListItem {
  message: Message;
  startsDay: boolean;
  startsUnread: boolean;
  /** The last of consecutive bubbles from one sender, which has the tail. */
  endsRun: boolean;
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.sentAt).toDateString() === new Date(second.sentAt).toDateString();
}

function isSameRun(first: Message, second: Message): boolean {
  return (
    first.fromMe === second.fromMe &&
    first.type !== 'system' &&
    second.type !== 'system' &&
    second.sentAt - first.sentAt <= MAX_RUN_GAP_MS
  );
}

export function buildListItems(
  messages: readonly Message[],
  hasOlder: boolean,
  dividerSortKey: string | null,
): ListItem[] {
  const firstUnread =
    dividerSortKey === null
      ? undefined
      : messages.find(({ fromMe, sortKey }) => !fromMe && sortKey >= dividerSortKey);
  const isDividerInWindow = !hasOlder || (messages[0]?.sortKey ?? '') <= (dividerSortKey ?? '');

  const items: ListItem[] = [];
  for (const message of messages) {
    const previous = items.at(-1);
    const startsDay = previous ? !isSameDay(previous.message, message) : !hasOlder;
    const startsUnread = isDividerInWindow && message === firstUnread;
    if (previous && !startsDay && !startsUnread && isSameRun(previous.message, message)) {
      previous.endsRun = false;
    }
    items.push({ message, startsDay, startsUnread, endsRun: true });
  }
  return items;
}

import type { TimelineState } from '../../../messaging/timeline/timeline';
import { SECOND_MS } from '../../../utils/time';

const MAX_LIVE_AGE_MS = 10 * SECOND_MS;
const MAX_LIVE_COUNT = 3;

/** Whether the unread messages were just written, as opposed to a backlog that was fetched. */
function isLiveArrival(state: TimelineState, serverTime: number): boolean {
  const first = state.messages.find(({ sortKey }) => sortKey === state.firstUnreadSortKey);
  const isRecent = first !== undefined && serverTime - first.sentAt <= MAX_LIVE_AGE_MS;
  return isRecent && state.unreadCount <= MAX_LIVE_COUNT;
}

/** Whether a timeline change begins a series of messages that the user did not see arrive. */
export function needsUnreadDivider(
  previous: TimelineState,
  current: TimelineState,
  { isViewingLatest, serverTime }: { isViewingLatest: boolean; serverTime: number },
): boolean {
  if (current.unreadCount === 0 || previous.unreadCount > 0) return false;
  return !previous.isLoaded || !isViewingLatest || !isLiveArrival(current, serverTime);
}

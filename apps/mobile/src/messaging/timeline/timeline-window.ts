import type { Database } from '../../database/schema';
import { END_SORT_KEY } from '../../database/sort-key';
import { listPositions, type MessagePosition } from '../../database/timeline-queries';

export const PAGE_SIZE = 50;
export const MAX_WINDOW_SIZE = 6 * PAGE_SIZE;

/** A contiguous part of the history, oldest first. */
export interface TimelineWindow {
  positions: MessagePosition[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Returns up to `olderCount` positions before `anchorSortKey` and `newerCount` from it on. */
export async function loadWindow(
  database: Database,
  anchorSortKey: string,
  olderCount: number,
  newerCount: number,
): Promise<TimelineWindow> {
  const older = await listPositions(database, '<', anchorSortKey, olderCount + 1);
  const newer = await listPositions(database, '>=', anchorSortKey, newerCount + 1);
  return {
    positions: [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)],
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
  };
}

export function loadLatestWindow(database: Database, size = PAGE_SIZE): Promise<TimelineWindow> {
  return loadWindow(database, END_SORT_KEY, size, 0);
}

export function loadWindowAround(database: Database, sortKey: string): Promise<TimelineWindow> {
  return loadWindow(database, sortKey, PAGE_SIZE / 2, PAGE_SIZE);
}

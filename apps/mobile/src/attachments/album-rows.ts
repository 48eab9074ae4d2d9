import type { AlbumEntry } from '../database/album-queries';

export type AlbumRow<Entry> =
  { type: 'month'; key: string; time: number } | { type: 'entries'; key: string; entries: Entry[] };

function getMonthIndex(time: number): number {
  const date = new Date(time);
  return date.getFullYear() * 12 + date.getMonth();
}

/** Lays `entries` out in rows of `columnCount`, under a heading for each local month. */
export function buildAlbumRows<Entry extends Pick<AlbumEntry, 'id' | 'sentAt'>>(
  entries: readonly Entry[],
  columnCount: number,
): AlbumRow<Entry>[] {
  const rows: AlbumRow<Entry>[] = [];
  let previousMonthIndex: number | null = null;
  for (const entry of entries) {
    const monthIndex = getMonthIndex(entry.sentAt);
    if (monthIndex !== previousMonthIndex) {
      rows.push({ type: 'month', key: `month-${entry.id}`, time: entry.sentAt });
    }
    previousMonthIndex = monthIndex;

    const row = rows.at(-1);
    if (row?.type === 'entries' && row.entries.length < columnCount) row.entries.push(entry);
    else rows.push({ type: 'entries', key: entry.id, entries: [entry] });
  }
  return rows;
}

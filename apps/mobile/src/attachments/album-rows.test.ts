import { expect, test } from 'vitest';
import { buildAlbumRows } from './album-rows';

function summarizeRows(dates: string[]) {
  const entries = dates.map((date, index) => ({
    id: String(index),
    sentAt: Date.parse(`${date}T12:00`),
  }));
  return buildAlbumRows(entries, 3).map((row) =>
    row.type === 'month' ? 'month' : row.entries.length,
  );
}

test('each month starts a new row under its own heading', () => {
  const dates = ['2027-02-09', '2027-02-08', '2027-02-02', '2027-02-01', '2027-01-31'];
  expect(summarizeRows(dates)).toEqual(['month', 3, 1, 'month', 1]);
});

test('the same month of another year is another month', () => {
  expect(summarizeRows(['2027-02-09', '2026-02-09'])).toEqual(['month', 1, 'month', 1]);
});

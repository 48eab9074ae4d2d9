import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { createFormatters, formatClockDuration } from './formatters';
import en from './locales/en.json';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });
const formatters = createFormatters(t, 'en-GB', true);
const now = new Date(2027, 1, 10, 0, 5).getTime();

describe('formatTime', () => {
  it('uses 24 hours in a 12-hour locale when the phone does', () => {
    expect(createFormatters(t, 'en-US', true).formatTime(now)).toBe('00:05');
  });

  it('uses 12 hours in a 24-hour locale when the phone does', () => {
    expect(createFormatters(t, 'en-GB', false).formatTime(now)).toMatch(/^12:05\sam$/);
  });

  it('converts to the given time zone', () => {
    expect(formatters.formatTime(Date.UTC(2027, 1, 10, 12), 'Asia/Kolkata')).toBe('17:30');
  });
});

describe('formatDay', () => {
  it.each([
    ['Today', new Date(2027, 1, 10)],
    ['Yesterday', new Date(2027, 1, 9, 23, 59)],
    ['Thursday', new Date(2027, 1, 4)],
    ['3 Feb', new Date(2027, 1, 3)],
    ['31 Dec 2026', new Date(2026, 11, 31)],
  ])('returns %s', (expected, date) => {
    expect(formatters.formatDay(date.getTime(), now)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [30, '30 seconds'],
    [300, '5 minutes'],
    [3600, '1 hour'],
    [86_400, '1 day'],
    [604_800, '1 week'],
  ])('formats %i s as %s', (seconds, expected) => {
    expect(formatters.formatDuration(seconds * 1000)).toBe(expected);
  });
});

describe('formatSize', () => {
  it.each([
    [12, '1 KB'],
    [1_234_567, '1.2 MB'],
    [100_000_000, '100 MB'],
  ])('formats %i bytes as %s', (byteCount, expected) => {
    expect(formatters.formatSize(byteCount)).toBe(expected);
  });

  it('uses the decimal separator of the locale', () => {
    expect(createFormatters(t, 'de', true).formatSize(1_234_567)).toBe('1,2 MB');
  });
});

describe('formatClockDuration', () => {
  it.each([
    [-5, '0:00'],
    [14_900, '0:14'],
    [3_723_000, '1:02:03'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatClockDuration(durationMs)).toBe(expected);
  });
});

import { expect, test } from 'vitest';
import { formatPartnerTime } from './partner-time';

const NOW = Date.UTC(2027, 0, 8, 12);

function formatTime(time: number, timeZone = 'Europe/Berlin') {
  return new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone }).format(time);
}

test('shows the time in another zone', () => {
  expect(formatPartnerTime(formatTime, NOW, 'Asia/Tokyo')).toBe('21:00');
});

test.each([null, 'Europe/Paris', 'Unknown/Zone'])('shows no time for %s', (timeZone) => {
  expect(formatPartnerTime(formatTime, NOW, timeZone)).toBeNull();
});

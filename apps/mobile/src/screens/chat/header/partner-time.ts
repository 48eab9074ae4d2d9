import type { Formatters } from '../../../i18n/formatters';

/** Returns the time in `timeZone`, or null when it equals the phone's or the zone is unknown. */
export function formatPartnerTime(
  formatTime: Formatters['formatTime'],
  now: number,
  timeZone: string | null | undefined,
): string | null {
  if (!timeZone) return null;
  try {
    const partnerTime = formatTime(now, timeZone);
    return partnerTime === formatTime(now) ? null : partnerTime;
  } catch (error) {
    // The partner's phone can have a newer time zone database.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

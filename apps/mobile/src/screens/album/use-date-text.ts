import { useFormatters, useNow } from '../../hooks';
import { HOUR_MS } from '../../utils/time';

export function useDateText(time: number): string {
  return useFormatters().formatDate(time, useNow(HOUR_MS));
}

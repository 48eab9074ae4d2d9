import { direction } from 'direction';
import type { LayoutDirection } from '../platform/layout';

/** The direction of the first letter in `text`. Digits, punctuation and emoji have none. */
export function getTextDirection(text: string, fallback: LayoutDirection): LayoutDirection {
  const letterDirection = direction(/\p{L}/u.exec(text)?.[0] ?? '');
  return letterDirection === 'neutral' ? fallback : letterDirection;
}

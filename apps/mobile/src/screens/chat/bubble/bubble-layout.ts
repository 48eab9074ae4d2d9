import { direction } from 'direction';
import type { Message } from '../../../database/message';
import { hasContent } from '../../../messaging/message-rules';
import { isLargeEmojiText } from '../emoji-text';

type Direction = 'ltr' | 'rtl';

export type BubbleKind = 'placeholder' | 'largeEmoji' | 'filled';

export function getBubbleKind(message: Message): BubbleKind {
  if (!hasContent(message)) return 'placeholder';
  const isPlainText = message.type === 'text' && message.replyToId === null;
  return isPlainText && isLargeEmojiText(message.body ?? '') ? 'largeEmoji' : 'filled';
}

/** The direction of the first letter in `text`. Digits, punctuation and emoji have none. */
export function getTextDirection(text: string, fallback: Direction): Direction {
  const letterDirection = direction(/\p{L}/u.exec(text)?.[0] ?? '');
  return letterDirection === 'neutral' ? fallback : letterDirection;
}

/** The footer can share the last line only when that line ends on the footer's side. */
export function canShareLastLine(text: string, layoutDirection: Direction): boolean {
  const lastParagraph = text.slice(text.lastIndexOf('\n') + 1);
  return [text, lastParagraph].every(
    (part) => getTextDirection(part, layoutDirection) === layoutDirection,
  );
}

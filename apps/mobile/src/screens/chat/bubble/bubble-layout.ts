import type { Message } from '../../../database/message';
import { getTextDirection } from '../../../i18n/text-direction';
import { hasContent } from '../../../messaging/message-rules';
import type { LayoutDirection } from '../../../platform/layout';
import { isLargeEmojiText } from '../emoji-text';

export type BubbleKind = 'placeholder' | 'largeEmoji' | 'filled';

export function getBubbleKind(message: Message): BubbleKind {
  if (!hasContent(message)) return 'placeholder';
  const isPlainText = message.type === 'text' && message.replyToId === null;
  return isPlainText && isLargeEmojiText(message.body ?? '') ? 'largeEmoji' : 'filled';
}

/** The footer can share the last line only when that line ends on the footer's side. */
export function canShareLastLine(text: string, layoutDirection: LayoutDirection): boolean {
  const lastParagraph = text.slice(text.lastIndexOf('\n') + 1);
  return [text, lastParagraph].every(
    (part) => getTextDirection(part, layoutDirection) === layoutDirection,
  );
}

import type { TFunction } from 'i18next';
import type { Message, MessageState, Quote } from '../../database/message';
import type { Formatters } from '../../i18n/formatters';
import { isAttachmentType } from '../../messaging/message-rules';
import { SECOND_MS } from '../../utils/time';

export type TickState = Exclude<MessageState, 'unsent' | 'failed'>;

export function getTickState({ fromMe, state }: Message): TickState | null {
  return fromMe && state !== 'unsent' && state !== 'failed' ? state : null;
}

/** A message's content as plain text. A null `content` is a message that is gone. */
export function getPreviewText(t: TFunction, content: Quote | null): string {
  if (!content) return t('chat.removed');
  if (content.type === 'undecryptable') return t('chat.undecryptable');
  if (content.type === 'unsupported') return t('chat.unsupported');
  if (isAttachmentType(content.type)) return content.body ?? t(`chat.types.${content.type}`);
  return content.body ?? t('chat.removed');
}

/** What a screen reader says for a bubble: sender, content, time and status. */
export function describeMessage(
  t: TFunction,
  formatters: Formatters,
  partnerLabel: string,
  message: Message,
): string {
  const { type, body, expiresAfterSec } = message;
  const tickState = getTickState(message);
  const duration = expiresAfterSec && formatters.formatDuration(expiresAfterSec * SECOND_MS);
  const parts = [
    message.fromMe ? t('chat.you') : partnerLabel,
    isAttachmentType(type) && body && t(`chat.types.${type}`),
    getPreviewText(t, message),
    message.replyToId && t('chat.inReplyTo', { text: getPreviewText(t, message.quote) }),
    message.editedAt && t('chat.edited'),
    formatters.formatTime(message.sentAt),
    tickState && t(`chat.status.${tickState}`),
    duration && t('chat.disappearsAfter', { duration }),
  ];
  return parts.filter(Boolean).join(', ');
}

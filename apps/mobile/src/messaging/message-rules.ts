import {
  ATTACHMENT_TYPES,
  type AttachmentType,
  type Message,
  type MessageType,
} from '../database/message';
import { countCharacters } from '../utils/text';
import { DAY_MS, MINUTE_MS } from '../utils/time';

export const MAX_BODY_LENGTH = 4000;
export const UNSEND_WINDOW_MS = 2 * MINUTE_MS;
export const EDIT_WINDOW_MS = 15 * MINUTE_MS;
/** How long the server keeps an unread message. */
export const SERVER_RETENTION_MS = 30 * DAY_MS;

type MessageStatus = Pick<Message, 'type' | 'state' | 'sentAt'> & { fromMe: boolean | 0 | 1 };

export function isAttachmentType(type: MessageType): type is AttachmentType {
  return ATTACHMENT_TYPES.some((attachmentType) => attachmentType === type);
}

/** Returns by how many characters `body` exceeds MAX_BODY_LENGTH, or 0. */
export function countExcessCharacters(body: string): number {
  return Math.max(0, countCharacters(body.trim()) - MAX_BODY_LENGTH);
}

/** Whether the message shows something that can be replied or reacted to. */
export function hasContent({ type, state }: Pick<Message, 'type' | 'state'>): boolean {
  return state !== 'unsent' && (type === 'text' || isAttachmentType(type));
}

/** Returns 0 when the message cannot be unsent. The window opens when the server stores it. */
export function getUnsendTimeLeftMs(message: MessageStatus, serverTime: number): number {
  if (!message.fromMe || !hasContent(message) || message.state === 'failed') return 0;
  if (message.state === 'queued') return UNSEND_WINDOW_MS;
  return Math.min(UNSEND_WINDOW_MS, Math.max(0, message.sentAt + UNSEND_WINDOW_MS - serverTime));
}

export function canEditMessage(message: MessageStatus, serverTime: number): boolean {
  if (!message.fromMe || message.type !== 'text' || message.state === 'unsent') return false;
  const isPending = message.state === 'queued' || message.state === 'failed';
  return isPending || serverTime - message.sentAt <= EDIT_WINDOW_MS;
}

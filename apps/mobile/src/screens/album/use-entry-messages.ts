import { useCallback, useMemo } from 'react';
import type { AlbumEntry } from '../../database/album-queries';
import { type AttachmentMessage, loadAttachmentMessages } from '../../database/attachment-queries';
import { useChat } from '../../hooks';
import { useLiveQuery } from '../attachments/use-live-query';

/**
 * Returns the message of each entry, or undefined while it loads. Each row loads its own, so
 * memory holds only the thumbnails that are on screen.
 */
export function useEntryMessages(entries: AlbumEntry[]): (AttachmentMessage | undefined)[] {
  const { database } = useChat().conversation;
  const ids = useMemo(() => entries.map(({ id }) => id), [entries]);
  const loadMessages = useCallback(() => loadAttachmentMessages(database, ids), [database, ids]);
  const { data: messages } = useLiveQuery(loadMessages, ids);
  return ids.map((id) => messages?.find((message) => message.id === id));
}

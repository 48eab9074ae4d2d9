import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { SendOptions } from '../../attachments/attachment-sender';
import { useChat, useServices } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { MediaFile } from '../../platform/media';
import { logRejection } from '../../utils/errors';
import { type BatchSend, useBatchSend } from '../attachments/use-batch-send';

interface MediaDraftOptions extends SendOptions {
  /** Their files are deleted when the component unmounts. */
  initialItems: MediaFile[];
  /** Whether leaving the screen asks first. */
  confirmsDiscard: boolean;
}

interface MediaDraft {
  /** The items that are neither sent nor removed. */
  items: MediaFile[];
  sending: BatchSend;
  isConfirmingDiscard: boolean;
  removeItem: (item: MediaFile) => void;
  closeScreen: () => void;
  cancelDiscard: () => void;
}

export function useMediaDraft(options: MediaDraftOptions): MediaDraft {
  const { caption, replyToId } = options;
  const navigation = useAppNavigation();
  const { files } = useServices().platform;
  const { sender } = useChat().attachments;
  const [initialItems] = useState(options.initialItems);
  const [items, setItems] = useState(initialItems);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosingRef = useRef(false);

  useEffect(
    () => () => {
      for (const { path } of initialItems) logRejection('deleteMedia', files.deletePath(path));
    },
    [files, initialItems],
  );

  function removeItem(item: MediaFile): void {
    setItems((current) => current.filter((other) => other !== item));
  }

  function closeScreen(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  const sending = useBatchSend({
    items,
    options: { caption, replyToId },
    sendItem: (item, sendOptions) => sender.sendMedia(item, sendOptions),
    onItemsChange: setItems,
    onComplete: closeScreen,
  });

  usePreventRemove(options.confirmsDiscard || sending.isSending, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else if (!sending.isSending) setIsConfirmingDiscard(true);
  });

  return {
    items,
    sending,
    isConfirmingDiscard,
    removeItem,
    closeScreen,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { SendOptions } from '../../attachments/attachment-sender';
import { useAsyncAction, useChat, useServices } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { MediaFile } from '../../platform/media';
import { logRejection } from '../../utils/errors';
import { useAttachmentErrorText } from '../attachments/use-attachment-error-text';

interface MediaDraftOptions extends SendOptions {
  /** Their files are deleted when the component unmounts. */
  initialItems: MediaFile[];
  /** Whether leaving the screen asks first. */
  confirmsDiscard: boolean;
}

interface MediaDraft {
  /** The items that are neither sent nor removed. */
  items: MediaFile[];
  isSending: boolean;
  errorText: string | null;
  isConfirmingDiscard: boolean;
  removeItem: (item: MediaFile) => void;
  sendItems: () => void;
  closeScreen: () => void;
  cancelDiscard: () => void;
}

export function useMediaDraft(options: MediaDraftOptions): MediaDraft {
  const { caption, replyToId } = options;
  const navigation = useAppNavigation();
  const { files } = useServices().platform;
  const { sender } = useChat().attachments;
  const getAttachmentErrorText = useAttachmentErrorText();
  const [initialItems] = useState(options.initialItems);
  const [items, setItems] = useState(initialItems);
  const [errorText, setErrorText] = useState<string | null>(null);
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

  /** The caption goes with the last item, so it ends up below the pictures and survives a failure. */
  async function sendItems(): Promise<void> {
    setErrorText(null);
    for (const item of items) {
      const isLast = item === items.at(-1);
      await sender.sendMedia(item, isLast ? { caption, replyToId } : {});
      if (!isLast) removeItem(item);
    }
    closeScreen();
  }

  const sending = useAsyncAction('sendMedia', sendItems, (_, error) =>
    setErrorText(getAttachmentErrorText(error)),
  );

  usePreventRemove(options.confirmsDiscard || sending.isPending, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else if (!sending.isPending) setIsConfirmingDiscard(true);
  });

  return {
    items,
    isSending: sending.isPending,
    errorText,
    isConfirmingDiscard,
    removeItem,
    sendItems: sending.run,
    closeScreen,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}

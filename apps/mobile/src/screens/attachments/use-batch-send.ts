import type { SendOptions } from '../../attachments/attachment-sender';
import { useAsyncAction } from '../../hooks';

interface Batch<Item> {
  items: Item[];
  options: SendOptions;
  sendItem: (item: Item, options: SendOptions) => Promise<unknown>;
  /** Reports the items that are still to be sent, so that a retry repeats none. */
  onItemsChange: (items: Item[]) => void;
  onComplete: () => void;
}

export interface BatchSend {
  sendItems: () => void;
  isSending: boolean;
  errorText: string | null;
}

export function useBatchSend<Item>({ items, options, ...batch }: Batch<Item>): BatchSend {
  async function sendItems(): Promise<void> {
    for (const [index, item] of items.entries()) {
      // The caption goes with the last item, so it ends up below the others and survives a failure.
      const isLast = index === items.length - 1;
      await batch.sendItem(item, isLast ? options : {});
      if (!isLast) batch.onItemsChange(items.slice(index + 1));
    }
    batch.onComplete();
  }

  const { run, isPending, errorText } = useAsyncAction('sendAttachments', sendItems);
  return { sendItems: run, isSending: isPending, errorText };
}

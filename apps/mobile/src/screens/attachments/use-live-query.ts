import { useEffect, useState } from 'react';
import { useChat, useServices } from '../../hooks';
import { RetryingTask } from '../../utils/retrying-task';

export interface LiveQuery<Data> {
  /** Stays the previous result while a new one loads. */
  data?: Data;
  hasFailed: boolean;
  retryQuery: () => void;
}

/**
 * Runs `loadData` now and after each change to a message, or to one of `messageIds` if given.
 * Both arguments must be memoized.
 */
export function useLiveQuery<Data>(
  loadData: () => Promise<Data>,
  messageIds?: readonly string[],
): LiveQuery<Data> {
  const { clock } = useServices().platform;
  const { messagesChanged } = useChat().conversation;
  const [query, setQuery] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const task = new RetryingTask('loadData', clock, async () => {
      try {
        const data = await loadData();
        if (isCurrent) setQuery({ data, hasFailed: false });
      } catch (error) {
        if (isCurrent) setQuery(({ data }) => ({ data, hasFailed: true }));
        throw error;
      }
    });
    task.requestRun();
    const unsubscribe = messagesChanged.subscribe((changedIds) => {
      if (!messageIds || messageIds.some((id) => changedIds.has(id))) task.requestRun();
    });
    return () => {
      isCurrent = false;
      task.stop();
      unsubscribe();
    };
  }, [clock, messagesChanged, loadData, messageIds, retryCount]);

  return { ...query, retryQuery: () => setRetryCount(retryCount + 1) };
}

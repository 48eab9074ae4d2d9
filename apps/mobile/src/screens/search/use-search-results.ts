import { useEffect, useState } from 'react';
import { useChat } from '../../hooks';
import type { MessagePage } from '../../search/search-index';
import { logError } from '../../utils/errors';

interface SearchRequest {
  query: string;
  /** Set when the request continues a list. */
  previous?: MessagePage;
}

interface SearchResults extends MessagePage {
  query: string;
}

interface Search {
  query: string;
  /** Of the last request that finished, so the list does not flicker while the user types. */
  results: SearchResults | null;
  hasFailed: boolean;
  startSearch: (query: string) => void;
  loadNextPage: () => void;
}

export function useSearchResults(): Search {
  const { search, conversation } = useChat();
  const [request, setRequest] = useState<SearchRequest>({ query: '' });
  const [results, setResults] = useState<SearchResults | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { query } = request;

  useEffect(() => {
    let isCurrent = true;
    search.findMessages(request.query, request.previous?.nextCursor ?? undefined).then(
      ({ messages, nextCursor }) => {
        if (!isCurrent) return;
        const earlierMessages = request.previous?.messages ?? [];
        setResults({
          query: request.query,
          messages: [...earlierMessages, ...messages],
          nextCursor,
        });
        setHasFailed(false);
      },
      (error: unknown) => {
        logError('findMessages', error);
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [search, request]);

  // A result that expires, is unsent or is edited must leave the screen too.
  useEffect(
    () =>
      conversation.messagesChanged.subscribe((changedIds) => {
        if (results?.messages.some(({ id }) => changedIds.has(id))) setRequest({ query });
      }),
    [conversation, results, query],
  );

  function loadNextPage(): void {
    const canContinue = results?.query === query && results.nextCursor !== null;
    if (canContinue && request.previous !== results) setRequest({ query, previous: results });
  }

  return {
    query,
    results,
    hasFailed,
    startSearch: (text) => setRequest({ query: text }),
    loadNextPage,
  };
}

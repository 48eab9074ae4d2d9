import { useEffect, useEffectEvent, useState } from 'react';
import type { CopyLease } from '../../attachments/decrypted-copies';
import type { StoredFile } from '../../database/attachment-queries';
import { useChat, useServices } from '../../hooks';
import { logError } from '../../utils/errors';

interface Decryption {
  uri?: string;
  error?: unknown;
}

/** Holds a decrypted copy of `file` while the component is mounted, from `delayMs` on. */
export function useDecryptedUri(file: StoredFile | null, delayMs = 0): Decryption {
  const { files, clock } = useServices().platform;
  const { copies } = useChat().attachments.storage;
  const [result, setResult] = useState<Decryption & { id?: string }>({});
  const id = file?.id;
  // `file` is a new object after each receipt, but its content never changes.
  const acquireCopy = useEffectEvent(() => file && copies.acquireCopy(file));

  useEffect(() => {
    if (!id) return undefined;
    let lease: CopyLease | null = null;
    const cancelTimer = clock.setTimer(() => {
      lease = acquireCopy();
      lease?.path.then(
        (path) => {
          if (lease) setResult({ id, uri: files.getFileUri(path) });
        },
        (error: unknown) => {
          logError('decryptAttachment', error);
          if (lease) setResult({ id, error });
        },
      );
    }, delayMs);
    return () => {
      cancelTimer();
      lease?.release();
      lease = null;
      setResult({});
    };
  }, [id, delayMs, clock, files]);

  return result.id === id ? result : {};
}

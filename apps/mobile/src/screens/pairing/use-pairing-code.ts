import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction, useSession } from '../../hooks';
import type { PairingCode } from '../../pairing/pairing-service';

export interface PairingCodeRequest {
  pairingCode: PairingCode | null;
  errorText: string | null;
  createCode: () => void;
}

/** Creates a code on mount, and again on a reconnection if that failed. */
export function usePairingCode(): PairingCodeRequest {
  const { pairing, socket } = useSession();
  const isConnected = useStore(socket.store, (state) => state.status === 'connected');
  const [pairingCode, setPairingCode] = useState<PairingCode | null>(null);
  const creation = useAsyncAction('createCode', async () => {
    // The request invalidates the previous code even when its response is lost.
    setPairingCode(null);
    setPairingCode(await pairing.createCode());
  });

  const createMissingCode = useEffectEvent(() => {
    if (!pairingCode) creation.run();
  });
  useEffect(() => createMissingCode(), [isConnected]);

  return { pairingCode, errorText: creation.errorText, createCode: creation.run };
}

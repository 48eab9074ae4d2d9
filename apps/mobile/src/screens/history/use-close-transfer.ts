import { showErrorToast } from '../../components';
import type { TransferField } from '../../history/history-protocol';
import { useAsyncAction, useChat } from '../../hooks';

export function useCloseTransfer(field: TransferField): () => void {
  const { history } = useChat();
  return useAsyncAction('closeTransfer', () => history.closeTransfer(field), showErrorToast).run;
}

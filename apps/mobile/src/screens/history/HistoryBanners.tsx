import type { ReactElement } from 'react';
import { useConversation } from '../../hooks';
import { ExportBanner } from './ExportBanner';
import { ImportBanner } from './ImportBanner';

export function useHasHistoryBanner(): boolean {
  return useConversation(
    (record) => record.historyImport !== null || record.historyExport !== null,
  );
}

export function HistoryBanners(): ReactElement {
  return (
    <>
      <ImportBanner />
      <ExportBanner />
    </>
  );
}

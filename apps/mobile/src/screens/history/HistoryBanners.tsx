import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useChat } from '../../hooks';
import { ExportBanner } from './ExportBanner';
import { ImportBanner } from './ImportBanner';

export function useHasHistoryBanner(): boolean {
  return useStore(
    useChat().conversation.store,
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

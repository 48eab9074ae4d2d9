import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NoticeSheet, PermissionSheet } from '../../components';
import { useChat } from '../../hooks';

export function CallNoticeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { notices } = useChat().calls;
  const { notice } = useStore(notices.store);
  // The sheet keeps its text while it slides out.
  const [shownNotice, setShownNotice] = useState(notice);
  if (notice && notice !== shownNotice) setShownNotice(notice);
  if (!shownNotice) return null;

  const sheetProps = { isOpen: notice !== null, onClose: (): void => notices.dismissNotice() };
  if (shownNotice === 'microphone' || shownNotice === 'camera') {
    return <PermissionSheet {...sheetProps} permission={shownNotice} />;
  }
  return (
    <NoticeSheet
      {...sheetProps}
      title={t(`calls.${shownNotice}.title`)}
      description={t(`calls.${shownNotice}.body`)}
    />
  );
}

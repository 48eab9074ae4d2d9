import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorText, Row, Sheet, Spinner, SwitchRow } from '../../components';
import type { HistorySize } from '../../database/history-queries';
import { useAsyncAction, useChat, useConversation, useFormatters, usePartner } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { logRejection } from '../../utils/errors';

function ApprovalForm(): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { history } = useChat();
  const [size, setSize] = useState<HistorySize | null>(null);
  const [includesFiles, setIncludesFiles] = useState(true);
  const approval = useAsyncAction('approveRequest', () =>
    history.approveRequest({ includesFiles }),
  );

  useEffect(() => {
    logRejection('measureHistory', history.measureHistory().then(setSize));
  }, [history]);

  if (!size) return <Spinner />;
  return (
    <>
      <View style={styles.rows}>
        <Row
          title={t('history.messageCount', { count: size.messageCount })}
          description={formatSize(size.textByteCount)}
          hasBorder={size.fileCount > 0}
        />
        {size.fileCount > 0 && (
          <SwitchRow
            title={t('history.includeFiles')}
            description={formatSize(size.fileByteCount)}
            hasBorder={false}
            isOn={includesFiles}
            onChange={setIncludesFiles}
          />
        )}
      </View>
      <ErrorText text={approval.errorText} />
      <Button label={t('history.approve')} isLoading={approval.isPending} onPress={approval.run} />
    </>
  );
}

interface ApprovalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDecline: () => void;
}

export function ApprovalSheet({ isOpen, onClose, onDecline }: ApprovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = usePartner();
  const isVerified = useConversation((record) => record.isPartnerVerified);

  function openSafetyCode(): void {
    onClose();
    navigation.navigate('SafetyCode');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('history.approveTitle')}
      description={isVerified ? t('history.approveBody') : t('history.verifyFirst', { name })}
      hasMargins
      onClose={onClose}
    >
      {isVerified ? (
        <ApprovalForm />
      ) : (
        <Button label={t('history.verify')} onPress={openSafetyCode} />
      )}
      <Button variant="secondary" label={t('history.decline')} onPress={onDecline} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Aligns the rows' own padding with the sheet's margin.
  rows: { marginHorizontal: -spacing.lg },
});

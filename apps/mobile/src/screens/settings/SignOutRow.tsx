import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, Row, SwitchRow } from '../../components';
import { useServices } from '../../hooks';
import { spacing } from '../../theme';

/** Erasing is a switch, not a second button, so that one stray tap cannot delete the history. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [eraseData, setEraseData] = useState(false);

  function openSheet(): void {
    setEraseData(false);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Row title={t('settings.signOut.action')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.signOut.title')}
        description={t('settings.signOut.body')}
        confirmLabel={eraseData ? t('settings.signOut.erase') : t('settings.signOut.keep')}
        isDestructive={eraseData}
        onConfirm={() => account.signOut({ eraseData })}
      >
        <View style={styles.option}>
          <SwitchRow
            title={t('settings.signOut.eraseOption')}
            description={t('settings.signOut.eraseHint')}
            hasBorder={false}
            isOn={eraseData}
            onChange={setEraseData}
          />
        </View>
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});

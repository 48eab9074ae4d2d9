import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, showErrorToast } from '../../components';
import { useAsyncAction, useCopyText, useIsShortScreen, useServices } from '../../hooks';
import { spacing } from '../../theme';

/** Disabled until there is a `code`. */
export function ShareCodeButtons({ code = '' }: { code: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useServices().platform;
  const isShortScreen = useIsShortScreen();
  const copyText = useCopyText();
  const sharing = useAsyncAction(
    'shareCode',
    () => externalApps.shareText(t('pairing.shareText', { code })),
    showErrorToast,
  );

  return (
    <View style={[styles.buttons, isShortScreen && styles.row]}>
      <Button
        variant="secondary"
        label={t('pairing.copy')}
        disabled={code === ''}
        onPress={() => copyText(code)}
        style={styles.button}
      />
      <Button
        label={t('pairing.share')}
        disabled={code === ''}
        onPress={sharing.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

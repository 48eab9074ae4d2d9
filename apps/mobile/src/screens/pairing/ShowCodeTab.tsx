import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CodeDisplay, ErrorText, Logo, Spinner } from '../../components';
import { useIsShortScreen, useNow } from '../../hooks';
import { PAIRING_CODE_LENGTH } from '../../pairing/pairing-code';
import { sizes, spacing } from '../../theme';
import { CodeCountdown } from './CodeCountdown';
import { ShareCodeButtons } from './ShareCodeButtons';
import type { PairingCodeRequest } from './use-pairing-code';

const BLANK_CODE = ' '.repeat(PAIRING_CODE_LENGTH);

export function ShowCodeTab({
  pairingCode,
  errorText,
  createCode,
}: PairingCodeRequest): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const isExpired = pairingCode !== null && pairingCode.expiresAt <= now;

  function renderStatus(): ReactElement {
    if (!pairingCode) return errorText ? <ErrorText text={errorText} /> : <Spinner />;
    if (isExpired) return <ErrorText text={t('pairing.expired')} />;
    return (
      <CodeCountdown
        remainingMs={pairingCode.expiresAt - now}
        lifetimeMs={pairingCode.lifetimeMs}
        onRegenerate={createCode}
      />
    );
  }

  return (
    <>
      <View style={styles.content}>
        {!isShortScreen && (
          <View style={styles.logo}>
            <Logo isWaiting size={88} />
          </View>
        )}
        <CodeDisplay code={pairingCode?.code ?? BLANK_CODE} isDimmed={isExpired} />
        <View style={styles.status}>{renderStatus()}</View>
      </View>
      {isExpired || errorText ? (
        <Button label={isExpired ? t('pairing.newCode') : t('common.retry')} onPress={createCode} />
      ) : (
        <ShareCodeButtons code={pairingCode?.code} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  logo: { alignItems: 'center', paddingBottom: spacing.md },
  // One height for every state, so that the code does not jump.
  status: { minHeight: sizes.button },
});

import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '../../account/sign-in-input';
import {
  Button,
  CodeInput,
  Header,
  ScrollScreen,
  showErrorToast,
  showToast,
  Spinner,
  Text,
} from '../../components';
import { useAsyncAction, useNow, useServices } from '../../hooks';
import { formatCountdown } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { SECOND_MS } from '../../utils/time';
import { StepHeading } from './StepHeading';
import { useCodeEntry } from './use-code-entry';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Takes the address as a prop, because `Trans` would parse an interpolated value as markup. */
function EmailAddress({ email }: { email: string }): ReactElement {
  return <Text weight={500}>{email}</Text>;
}

function ResendButton({ email, onResent }: { email: string; onResent: () => void }): ReactElement {
  const { t } = useTranslation();
  const { account, localization } = useServices();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = sentAt + RESEND_DELAY_MS - now;

  async function resendCode(): Promise<void> {
    await account.requestCode(email, localization.store.getState().language);
    setSentAt(now);
    showToast(t('onboarding.code.resent'));
    onResent();
  }
  const resending = useAsyncAction('resendCode', resendCode, showErrorToast);

  return (
    <Button
      variant="secondary"
      label={
        remainingMs > 0
          ? t('onboarding.code.resendIn', { time: formatCountdown(remainingMs) })
          : t('onboarding.code.resend')
      }
      disabled={remainingMs > 0}
      isLoading={resending.isPending}
      onPress={resending.run}
    />
  );
}

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { account } = useServices();
  const entry = useCodeEntry({
    length: SIGN_IN_CODE_LENGTH,
    normalizeCode: normalizeSignInCode,
    submitCode: (code) => account.verifyCode(email, code),
  });

  return (
    <ScrollScreen
      hasInput
      header={<Header />}
      footer={
        <>
          {entry.canSubmit && entry.inputProps.errorText !== null && (
            <Button label={t('common.retry')} onPress={entry.submitCode} />
          )}
          <ResendButton email={email} onResent={() => entry.inputProps.onChangeText('')} />
        </>
      }
    >
      <StepHeading title={t('onboarding.code.title')}>
        <Trans
          t={t}
          i18nKey="onboarding.code.body"
          components={{ email: <EmailAddress email={email} /> }}
        />
      </StepHeading>
      <CodeInput {...entry.inputProps} type="numeric" label={t('onboarding.code.label')} />
      {entry.isPending && (
        <View style={styles.progress}>
          <Spinner />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.xl },
});

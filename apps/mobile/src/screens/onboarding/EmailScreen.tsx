import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseEmail } from '../../account/sign-in-input';
import { Button, Header, ScrollScreen, TextField } from '../../components';
import { useAsyncAction, useServices } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { StepHeading } from './StepHeading';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const { account, localization } = useServices();
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  const submission = useAsyncAction('requestCode', async () => {
    const email = parseEmail(input);
    setIsInvalid(email === null);
    if (email === null) return;
    await account.requestCode(email, localization.store.getState().language);
    navigation.navigate('SignInCode', { email });
  });

  function handleChangeText(text: string): void {
    setInput(text);
    setIsInvalid(false);
    submission.clearError();
  }

  return (
    <ScrollScreen
      hasInput
      header={<Header />}
      footer={
        <Button
          label={submission.errorText ? t('common.retry') : t('onboarding.email.send')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <StepHeading title={t('onboarding.email.title')}>{t('onboarding.email.body')}</StepHeading>
      <TextField
        label={t('onboarding.email.label')}
        value={input}
        errorText={isInvalid ? t('errors.emailInvalid') : submission.errorText}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submission.run()}
      />
    </ScrollScreen>
  );
}

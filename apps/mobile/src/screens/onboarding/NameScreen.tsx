import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, ScrollScreen, TextField } from '../../components';
import { StepHeading } from './StepHeading';
import { useNameForm } from './use-name-form';

export function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm();
  return (
    <ScrollScreen
      hasInput
      header={<Header leading="none" />}
      footer={
        <Button label={t('common.continue')} isLoading={form.isSaving} onPress={form.saveName} />
      }
    >
      <StepHeading title={t('onboarding.name.title')}>{t('onboarding.name.body')}</StepHeading>
      <TextField {...form.fieldProps} autoFocus />
    </ScrollScreen>
  );
}

import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MAX_NAME_LENGTH, parseName } from '../../account/profile-service';
import type { TextField } from '../../components';
import { useAsyncAction, useSession } from '../../hooks';

interface NameForm {
  fieldProps: ComponentProps<typeof TextField>;
  hasChanges: boolean;
  isSaving: boolean;
  saveName: () => void;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const { t } = useTranslation();
  const { profile } = useSession();
  const savedName = useStore(profile.store, (state) => state.name);
  const [input, setInput] = useState(savedName ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = parseName(input);

  const saving = useAsyncAction('saveName', async () => {
    setIsSubmitted(true);
    if (name === null) return;
    await profile.updateProfile({ name });
    onSaved?.();
  });

  function getErrorText(): string | null {
    if (name !== null) return saving.errorText;
    if (input.trim() !== '') return t('onboarding.name.tooLong', { count: MAX_NAME_LENGTH });
    return isSubmitted ? t('onboarding.name.required') : null;
  }

  return {
    fieldProps: {
      label: t('onboarding.name.label'),
      value: input,
      errorText: getErrorText(),
      autoCapitalize: 'words',
      autoComplete: 'given-name',
      autoCorrect: false,
      enterKeyHint: 'done',
      onChangeText: setInput,
      onSubmitEditing: () => saving.run(),
    },
    hasChanges: name !== savedName,
    isSaving: saving.isPending,
    saveName: saving.run,
  };
}

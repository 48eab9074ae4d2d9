import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, ChoiceList, Header, ScrollScreen, type Choice } from '../../components';
import { useLanguage, useLayoutDirection, useServices } from '../../hooks';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { usePreferenceUpdate } from './use-preference-update';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const override = useStore(preferences.store, (state) => state.language);
  const updatePreferences = usePreferenceUpdate();
  const needsRestart = useLanguage().direction !== useLayoutDirection();
  const choices: Choice<string | null>[] = [
    { value: null, label: t('settings.language.system') },
    ...LANGUAGE_CODES.map((code) => ({
      value: code,
      label: LANGUAGES[code].nativeName,
    })),
  ];
  return (
    <ScrollScreen
      hasMargins={false}
      header={
        <>
          <Header title={t('settings.language.title')} />
          {needsRestart && <Banner icon={RotateCw} text={t('settings.language.restart')} />}
        </>
      }
    >
      <ChoiceList
        title={t('settings.language.title')}
        choices={choices}
        selectedValue={override}
        onSelect={(language) => updatePreferences({ language })}
      />
    </ScrollScreen>
  );
}

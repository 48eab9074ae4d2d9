import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceSheet, Row } from '../../components';
import { useServices } from '../../hooks';
import { APPEARANCES } from '../../preferences/preferences-service';
import { usePreferenceUpdate } from './use-preference-update';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const appearance = useStore(useServices().preferences.store, (state) => state.appearance);
  const updatePreferences = usePreferenceUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.appearance.title')}
        choices={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        selectedValue={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
      />
    </>
  );
}

import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { Formatters } from '../i18n/formatters';
import { LANGUAGES, type Language } from '../i18n/languages';
import type { LayoutDirection } from '../platform/layout';
import { useServices } from './use-services';

export function useFormatters(): Formatters {
  return useStore(useServices().localization.store, (state) => state.formatters);
}

export function useLanguage(): Language {
  return useStore(useServices().localization.store, (state) => LANGUAGES[state.language]);
}

export function useLayoutDirection(): LayoutDirection {
  return useStore(useServices().platform.layout.store, (state) => state.direction);
}

/** A row that is never mirrored, so that a code reads the same on both partners' phones. */
export function useLeftToRightRow(): ViewStyle {
  return { flexDirection: useLayoutDirection() === 'rtl' ? 'row-reverse' : 'row' };
}

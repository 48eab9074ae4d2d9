import { I18nManager } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Layout, LayoutDirection } from '../platform/layout';

export function createLayout(): Layout {
  const launchDirection: LayoutDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  return {
    store: createStore(() => ({ direction: launchDirection })),

    requestDirection(direction) {
      // Both flags, because the app's language can differ from the phone's in either direction.
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
    },
  };
}

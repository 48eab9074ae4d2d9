import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOptionalStore } from './hooks';
import { ServicesContext } from './hooks/use-services';
import { AppLayers } from './navigation/AppLayers';
import type { Services } from './services';
import { ThemeProvider } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const session = useStore(services.session);
  const chat = useOptionalStore(session?.chat, (state) => state);
  const scopes = useMemo(() => ({ services, session, chat }), [services, session, chat]);
  const appearance = useStore(services.preferences.store, (state) => state.appearance);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={scopes}>
            <I18nextProvider i18n={services.localization.i18n}>
              <ThemeProvider name={appearance === 'system' ? systemTheme : appearance}>
                <AppLayers />
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary, SheetHost, ToastHost } from '../components';
import { useLayoutDirection, useServices } from '../hooks';
import { AppLockLayer } from '../screens/app-lock/AppLockLayer';
import { CallLayer } from '../screens/call/CallLayer';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { ThemeProvider, themes, useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import { useAppStage, type AppStage } from './use-app-stage';

/** Sets the colour that shows behind the screens during a transition. */
function useNavigationTheme(stage: AppStage): NavigationTheme {
  const appTheme = useTheme();
  const { isDark, colors } = stage === 'paired' ? appTheme : themes.brand;
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

/** From back to front: screens, their sheets, the lock screen, the call, its sheets and toasts. */
export function AppLayers(): ReactElement {
  const { localization, appLock } = useServices();
  const isLanguageReady = useStore(localization.store, (state) => state.isReady);
  const isLockReady = useStore(appLock.store, (state) => state.isLoaded);
  const direction = useLayoutDirection();
  const stage = useAppStage();
  const navigationTheme = useNavigationTheme(stage);

  if (!isLanguageReady || !isLockReady) {
    return (
      <ThemeProvider name="brand">
        <LaunchScreen />
      </ThemeProvider>
    );
  }
  return (
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme} direction={direction}>
        <SheetHost>
          <CallLayer>
            <AppLockLayer>
              <SheetHost>
                {/* A screen that fails to render must not take a call's controls with it. */}
                <ErrorBoundary>
                  <RootNavigator stage={stage} />
                </ErrorBoundary>
              </SheetHost>
            </AppLockLayer>
          </CallLayer>
        </SheetHost>
      </NavigationContainer>
      <ToastHost />
    </ErrorBoundary>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { AlbumScreen } from '../screens/album/AlbumScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { SessionReplacedScreen } from '../screens/launch/SessionReplacedScreen';
import { StorageErrorScreen } from '../screens/launch/StorageErrorScreen';
import { MediaPreviewScreen } from '../screens/media-preview/MediaPreviewScreen';
import { MediaViewerScreen } from '../screens/media-viewer/MediaViewerScreen';
import { ChatNotifications } from '../screens/notifications/ChatNotifications';
import { EmailScreen } from '../screens/onboarding/EmailScreen';
import { KeySetupScreen } from '../screens/onboarding/KeySetupScreen';
import { NameScreen } from '../screens/onboarding/NameScreen';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PairedScreen } from '../screens/pairing/PairedScreen';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import { SafetyCodeScreen } from '../screens/safety-code/SafetyCodeScreen';
import { SafetyScannerScreen } from '../screens/safety-code/SafetyScannerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { HowItWorksScreen } from '../screens/settings/HowItWorksScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';
import { ThemeProvider } from '../theme';
import type { RootStackParams } from './routes';
import type { AppStage } from './use-app-stage';

const Stack = createNativeStackNavigator<RootStackParams>();

function renderInBrandTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider name="brand">{children}</ThemeProvider>;
}

function renderWithNotifications({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <ChatNotifications />
    </>
  );
}

function renderInDarkTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider name="dark">{children}</ThemeProvider>;
}

const BRAND = { layout: renderInBrandTheme };
/** These screens have horizontal gestures of their own, so a swipe does not go back. */
const MEDIA = {
  layout: renderInDarkTheme,
  options: { animation: 'fade', gestureEnabled: false },
} as const;
/** The first screen of a stage replaces the previous stage, so it fades in instead of sliding. */
const FADE = { options: { animation: 'fade' } } as const;

const SETTINGS_ROUTES = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
  </>
);

/** No route is presented as a modal: iOS would draw it above the sheets, the lock and the call. */
const ROUTES_BY_STAGE: Record<AppStage, ReactElement> = {
  loading: <Stack.Screen name="Launch" component={LaunchScreen} {...BRAND} {...FADE} />,
  storageError: (
    <Stack.Screen name="StorageError" component={StorageErrorScreen} {...BRAND} {...FADE} />
  ),
  sessionReplaced: (
    <Stack.Screen name="SessionReplaced" component={SessionReplacedScreen} {...BRAND} {...FADE} />
  ),
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} {...BRAND} {...FADE} />
      <Stack.Screen name="Email" component={EmailScreen} {...BRAND} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} {...BRAND} />
    </>
  ),
  needsName: <Stack.Screen name="Name" component={NameScreen} {...BRAND} {...FADE} />,
  needsKey: <Stack.Screen name="KeySetup" component={KeySetupScreen} {...BRAND} {...FADE} />,
  unpaired: (
    <>
      <Stack.Screen name="Pairing" component={PairingScreen} {...BRAND} {...FADE} />
      {SETTINGS_ROUTES}
    </>
  ),
  justPaired: <Stack.Screen name="Paired" component={PairedScreen} {...BRAND} {...FADE} />,
  paired: (
    <>
      <Stack.Screen name="Chat" component={ChatScreen} layout={renderWithNotifications} {...FADE} />
      {SETTINGS_ROUTES}
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
        {...BRAND}
      />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} {...MEDIA} />
      <Stack.Screen name="MediaPreview" component={MediaPreviewScreen} {...MEDIA} />
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} {...MEDIA} />
      <Stack.Screen name="SafetyCode" component={SafetyCodeScreen} {...BRAND} />
      <Stack.Screen name="SafetyScanner" component={SafetyScannerScreen} {...BRAND} />
    </>
  ),
};

export function RootNavigator({ stage }: { stage: AppStage }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* The key closes the routes that two stages share when the stage changes. */}
      <Stack.Group navigationKey={stage}>{ROUTES_BY_STAGE[stage]}</Stack.Group>
    </Stack.Navigator>
  );
}

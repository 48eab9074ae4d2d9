import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CallKind } from '../platform/call-ui';
import type { MediaFile } from '../platform/media';

/** Every route and its parameters. */
export type RootStackParams = {
  Launch: undefined;
  StorageError: undefined;
  SessionReplaced: undefined;
  Welcome: undefined;
  Email: undefined;
  SignInCode: { email: string };
  Name: undefined;
  KeySetup: undefined;
  Pairing: undefined;
  Paired: undefined;

  Chat: { messageId?: string } | undefined;
  Search: undefined;
  /** `callKind` is the call to start after a purchase. */
  Paywall: { callKind?: CallKind } | undefined;
  Album: undefined;
  Camera: { replyToId?: string };
  MediaPreview: { items: MediaFile[]; replyToId?: string };
  MediaViewer: { messageId: string };
  SafetyCode: undefined;
  SafetyScanner: undefined;

  Settings: undefined;
  Profile: undefined;
  Privacy: undefined;
  Language: undefined;
  HowItWorks: undefined;
};

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

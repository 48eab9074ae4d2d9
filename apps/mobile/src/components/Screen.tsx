import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';

interface ScreenProps {
  /** The edges that are padded clear of the system bars. */
  edges?: readonly ('top' | 'bottom')[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Unlike `useIsFocused`, this also works in an overlay outside the navigator, where it is true. */
function useIsTopScreen(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(navigation?.isFocused() ?? true);
  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);
  return isFocused;
}

/** The root of a screen: background, safe area and status bar style. It does not scroll. */
export function Screen({ edges = ['top', 'bottom'], style, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isTopScreen = useIsTopScreen();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, padding, style]}>
      {isTopScreen && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

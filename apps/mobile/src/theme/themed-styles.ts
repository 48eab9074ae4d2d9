import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Colors, ThemeName } from './tokens';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the style sheet for the current theme. Each is built once. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const stylesByTheme = new Map<ThemeName, Readonly<Styles>>();
  return function useStyles() {
    const { name, colors } = useTheme();
    const styles = stylesByTheme.get(name) ?? StyleSheet.create(buildStyles(colors));
    stylesByTheme.set(name, styles);
    return styles;
  };
}

export { createThemedStyles } from './themed-styles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';
export { getTextStyle, hasNonLatinLetters } from './typography';

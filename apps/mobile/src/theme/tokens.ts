const fixedColors = {
  accent: '#FF9273',
  onAccent: '#10211F',
  onAccentSecondary: '#54291C',
  logoOverlap: '#E8603C',
  partner: '#1E5750',
  danger: '#D5303E',
  success: '#17854F',
  /** Content on `danger`, `success`, photos and video. */
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

const brandColors = {
  ...fixedColors,
  background: '#07211F',
  surface: '#0F302D',
  sheet: '#0F302D',
  /** Toasts and the offline bar, which have white content. */
  notice: '#1E5750',
  textPrimary: '#F7EEE2',
  textSecondary: '#A3B5AD',
  textAccent: '#FF9273',
  textError: '#FF9DA0',
  border: 'rgba(247, 238, 226, 0.13)',
  pressed: 'rgba(247, 238, 226, 0.08)',
};

export type Colors = typeof brandColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#0D1312',
  surface: '#1A2321',
  sheet: '#1A2321',
  textSecondary: '#9CA8A2',
  textError: '#FF8F94',
};

const lightColors: Colors = {
  ...fixedColors,
  background: '#FBF5EC',
  surface: '#F0E6D8',
  sheet: '#FBF5EC',
  notice: '#10211F',
  textPrimary: '#10211F',
  textSecondary: '#56635E',
  textAccent: '#AE3F1E',
  textError: '#B3202C',
  border: 'rgba(16, 33, 31, 0.13)',
  pressed: 'rgba(120, 80, 20, 0.09)',
};

export type ThemeName = 'brand' | 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
}

export const themes: Record<ThemeName, Theme> = {
  brand: { name: 'brand', isDark: true, colors: brandColors },
  dark: { name: 'dark', isDark: true, colors: darkColors },
  light: { name: 'light', isDark: false, colors: lightColors },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tail: 3, control: 6, bubble: 14, sheet: 14, full: 999 } as const;

export const AVATAR_RADIUS_RATIO = 0.28;

export const sizes = { border: 1, touchTarget: 44, button: 52, row: 54, header: 58 } as const;

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const ICON_STROKE_WIDTH = 1.75;

/** In milliseconds. */
export const durations = { press: 100, fade: 150, sheet: 240, logo: 600 } as const;

export const fontFamilies = {
  400: 'BricolageGrotesque-Regular',
  500: 'BricolageGrotesque-Medium',
  600: 'BricolageGrotesque-SemiBold',
  700: 'BricolageGrotesque-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Letter spacing as a fraction of `fontSize`. */
  tracking?: number;
  isUppercase?: boolean;
  /** Caps the system text scale for sizes that are already large. */
  maxScale?: number;
}

export const MAX_TEXT_SCALE = 2;

/** Caps the system text scale in bars and badges, which do not scroll. */
export const MAX_BAR_TEXT_SCALE = 1.3;

export const typeScale = {
  wordmark: { fontSize: 56, lineHeight: 64, weight: 700, tracking: -0.04, maxScale: 1 },
  headline: { fontSize: 32, lineHeight: 36, weight: 700, tracking: -0.03, maxScale: 1.3 },
  code: { fontSize: 28, lineHeight: 36, weight: 600, maxScale: 1.2 },
  title: { fontSize: 24, lineHeight: 28, weight: 700, tracking: -0.02, maxScale: 1.6 },
  header: { fontSize: 18, lineHeight: 24, weight: 600 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  secondary: { fontSize: 15, lineHeight: 21, weight: 400 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
  timestamp: { fontSize: 11, lineHeight: 14, weight: 400 },
  overline: { fontSize: 11, lineHeight: 16, weight: 600, tracking: 0.12, isUppercase: true },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;

const DARK_COLORS = {
  background: '#0b0d14',
  surface: '#141826',
  surfaceRaised: '#1c2236',
  textPrimary: '#f4f6ff',
  textSecondary: '#a3a9c2',
  border: '#f4f6ff1a',
  accentFill: '#6f4dff',
  accentText: '#a794ff',
  onAccent: '#ffffff',
  success: '#2ee58f',
  info: '#5cc8ff',
  warning: '#ffb020',
  danger: '#ff6b86',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#f2f4f7',
  surface: '#ffffff',
  surfaceRaised: '#e9ecf3',
  textPrimary: '#0f282f',
  textSecondary: '#55666c',
  border: '#0f282f17',
  accentFill: '#5b2eff',
  accentText: '#5b2eff',
  onAccent: '#ffffff',
  success: '#0a7443',
  info: '#0b66b0',
  warning: '#945600',
  danger: '#c22747',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 16, card: 22, sheet: 28, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  subtitle: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  article: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 26, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};

/** Appends an alpha channel to a `#rrggbb` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

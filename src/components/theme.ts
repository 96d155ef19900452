export type ColorScheme = 'light' | 'dark';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;
export const radius = { sm: 8, md: 14, lg: 20, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const HEADER_HEIGHT = 64;

export const fonts = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  subtitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#0F1020',
  proGradient: ['#5B5BD6', '#7C4DEB'],
  onProButton: '#4338CA',
  scrim: '#070712A6',
} as const;

const darkColors = {
  background: '#0F1020',
  surface: '#1A1B2E',
  border: '#303252',
  track: '#1A1B2E',
  thumb: '#303252',
  translucent: '#FFFFFF17',
  switchOff: '#6B6E85',
  text: '#ECECF6',
  textSecondary: '#9EA0BC',
  textOnSky: '#B9BAD6',
  primary: '#8E8CFF',
  primaryText: '#A5A3FF',
  primaryTint: '#2B2B55',
  onPrimary: '#0F1020',
  destructive: '#F87171',
};

const lightColors: typeof darkColors = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  border: '#E4E5EE',
  track: '#E8E8F3',
  thumb: '#FFFFFF',
  translucent: '#FFFFFFCC',
  switchOff: '#8D8FA6',
  text: '#16172B',
  textSecondary: '#62637D',
  textOnSky: '#45476A',
  primary: '#5B5BD6',
  primaryText: '#4F4FC9',
  primaryTint: '#E7E7FB',
  onPrimary: '#FFFFFF',
  destructive: '#B42318',
};

export type ColorName = keyof typeof darkColors;

export interface SceneColors {
  sky: readonly [top: string, middle: string, horizon: string];
  hasStars: boolean;
  horizonGlow: string;
  horizonGlowOpacity: number;
  hills: string;
  ground: string;
  stone: { top: string; left: string; right: string };
  shadow: string;
  gapOutline: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: typeof darkColors;
  scene: SceneColors;
  cardShadow: string | undefined;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    cardShadow: undefined,
    scene: {
      sky: ['#0B0C1A', '#1B1C3A', '#3A3270'],
      hasStars: true,
      horizonGlow: '#A078E8',
      horizonGlowOpacity: 0.42,
      hills: '#25234F',
      ground: '#1B1B3B',
      stone: { top: '#45477A', left: '#32345C', right: '#232443' },
      shadow: '#05050F',
      gapOutline: '#9EA0BC',
    },
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    cardShadow: '0 4px 14px #1B1D4D12',
    scene: {
      sky: ['#C3CBFA', '#E4E0FB', '#FFE7DA'],
      hasStars: false,
      horizonGlow: '#FFD2B0',
      horizonGlowOpacity: 0.7,
      hills: '#C9C3EE',
      ground: '#E2DFF6',
      stone: { top: '#FFFFFF', left: '#DADAEC', right: '#B6B7D4' },
      shadow: '#ABA5E6',
      gapOutline: '#6B6E85',
    },
  },
};

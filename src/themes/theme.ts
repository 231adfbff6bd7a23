import { Appearance, type TextStyle } from 'react-native';
import { create } from 'zustand';
import tokens from './tokens.json';

export type Colors = typeof tokens.colors.light;
export type ColorName = keyof Colors;

export const { fonts: FONTS, spacing: SPACING } = tokens;

export const FONT_FILES = {
  [FONTS.medium]: require('../../assets/fonts/Manrope_500Medium.ttf'),
  [FONTS.bold]: require('../../assets/fonts/Manrope_700Bold.ttf'),
  [FONTS.extraBold]: require('../../assets/fonts/Manrope_800ExtraBold.ttf'),
  [FONTS.mono]: require('../../assets/fonts/JetBrainsMono_600SemiBold.ttf'),
  [FONTS.monoBold]: require('../../assets/fonts/JetBrainsMono_700Bold.ttf'),
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 35, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  buttonLarge: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: FONTS.monoBold, fontSize: 16, lineHeight: 22 },
  figureMedium: { fontFamily: FONTS.monoBold, fontSize: 20, lineHeight: 26 },
  figureLarge: { fontFamily: FONTS.monoBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  display: { fontFamily: FONTS.monoBold, fontSize: 48, lineHeight: 58, letterSpacing: -1.5 },
} satisfies Record<string, TextStyle>;

export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(23, 21, 15, 0.16)' };
export const SHEET_SHADOW = { boxShadow: '0 -8px 28px rgba(23, 21, 15, 0.14)' };

/** One copy of the system's scheme, so that every component changes with it in the same render. */
const useSchemeStore = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));

Appearance.addChangeListener(({ colorScheme }) =>
  useSchemeStore.setState({ isDark: colorScheme === 'dark' }),
);

export function useIsDark(): boolean {
  return useSchemeStore((state) => state.isDark);
}

/** For values that cannot take a class name, such as SVG and map colors. */
export function useColors(): Colors {
  return useIsDark() ? tokens.colors.dark : tokens.colors.light;
}

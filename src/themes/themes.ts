import { useTheme, type Theme } from '@react-navigation/native';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamily } from './scale';

const font = (weight: keyof typeof fontFamily) =>
  ({ fontFamily: fontFamily[weight], fontWeight: 'normal' }) as const;

const themeOf = (dark: boolean, colors: Colors): Theme => ({
  dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.line,
    notification: colors.alertFill,
  },
  fonts: {
    regular: font('regular'),
    medium: font('medium'),
    bold: font('bold'),
    heavy: font('bold'),
  },
});

export const themes = {
  dark: themeOf(true, darkColors),
  light: themeOf(false, lightColors),
};

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const useColors = () => (useTheme().dark ? darkColors : lightColors);

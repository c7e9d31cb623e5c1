import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import { i18n, phoneLanguage } from '../../i18n';
import {
  preferencesChanged,
  usePhoneState,
  type Preferences,
} from '../../redux';
import { themes } from '../../themes';

export function usePreferences() {
  const dispatch = useDispatch();
  const { theme, language } = usePhoneState(({ preferences }) => preferences);
  return {
    theme,
    language: language ?? phoneLanguage(),
    change: (change: Partial<Preferences>) =>
      dispatch(preferencesChanged(change)),
  };
}

/** Keeps the app in the chosen language, and gives the chosen theme. */
export function useAppliedPreferences() {
  const { theme, language } = usePreferences();
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  const device = useDevice();
  useLayoutEffect(() => {
    device.applyTheme(theme);
  }, [device, theme]);
  return themes[theme === 'system' ? system : theme];
}

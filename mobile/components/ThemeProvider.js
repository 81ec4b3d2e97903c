import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { createTheme } from '../constants/theme';
import { selectPreferences } from '../store/preferencesSlice';

export const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { themeName } = useSelector(selectPreferences);
  const systemThemeName = useColorScheme();
  const { language } = useTranslation().i18n;
  const isDark = (themeName ?? systemThemeName) === 'dark';
  const theme = useMemo(() => createTheme({ isDark, language }), [isDark, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ colors, typography, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

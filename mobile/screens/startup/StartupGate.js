import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Logo } from '../../components/artwork/Logo';
import { Column } from '../../components/Layout';
import { LIGHT_COLORS } from '../../constants/colors';
import { resolveLanguage } from '../../locales/i18n';
import { useServices } from '../../store/dependencies';
import { selectPreferences } from '../../store/preferencesSlice';
import { loadStoredState } from '../../store/sessionThunks';

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

function useLanguagePreference() {
  const { i18n } = useTranslation();
  const { localization } = useServices();
  const preferredLanguage = useSelector(selectPreferences).language;
  const language = preferredLanguage ?? resolveLanguage(localization.getLanguageTag());
  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
}

/** Continues the native splash screen until the fonts and the stored state have loaded. */
export function StartupGate({ children }) {
  const dispatch = useDispatch();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  useLanguagePreference();

  useEffect(() => {
    dispatch(loadStoredState()).then(() => setIsStateLoaded(true), showBoundary);
  }, [dispatch, showBoundary]);

  if (isStateLoaded && (areFontsLoaded || fontError)) return children;
  return (
    <Column fill align="center" justify="center" style={{ backgroundColor: LIGHT_COLORS.header }}>
      <Logo size={122} />
    </Column>
  );
}

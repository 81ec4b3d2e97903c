import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './components/ThemeProvider';
import { createI18n, resolveLanguage } from './locales/i18n';
import { AppShell } from './navigation/AppShell';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { StartupGate } from './screens/startup/StartupGate';
import { createAppStore } from './store/createAppStore';
import { DependenciesContext } from './store/dependencies';

export function App({ services, dataLayer }) {
  const [dependencies] = useState({ services, dataLayer });
  const [store] = useState(() => createAppStore(dependencies));
  const [i18n] = useState(() =>
    createI18n(resolveLanguage(services.localization.getLanguageTag())),
  );
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <StartupGate>
                    <AppShell />
                  </StartupGate>
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}

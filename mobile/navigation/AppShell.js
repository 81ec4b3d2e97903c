import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { SessionEffects } from './SessionEffects';
import { DialogProvider } from '../components/dialogs/DialogProvider';
import { useTheme } from '../components/ThemeProvider';
import { ToastHost } from '../components/toast';
import { createNavigationTheme, createPaperTheme } from '../constants/libraryThemes';
import { startDeviceListeners } from '../store/deviceListeners';
import { selectUserId } from '../store/sessionSlice';

export function AppShell() {
  const dispatch = useDispatch();
  const theme = useTheme();
  const userId = useSelector(selectUserId);

  useEffect(() => dispatch(startDeviceListeners()), [dispatch]);

  return (
    <NavigationContainer ref={navigationRef} theme={createNavigationTheme(theme)}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={createPaperTheme(theme)}>
        <DialogProvider>
          <RootNavigator />
          {userId && <SessionEffects key={userId} />}
        </DialogProvider>
      </PaperProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

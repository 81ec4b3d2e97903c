import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar only while its screen is in front; covered screens stay mounted. */
export function FocusedStatusBar(props) {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}

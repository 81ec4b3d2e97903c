import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { ProfileGuard } from './ProfileGuard';
import { STACK_ROUTES } from './routes';
import { ACCOUNT_ROUTES } from './routes/account';
import { TabNavigator } from './TabNavigator';
import { DisclaimerScreen } from '../screens/auth/DisclaimerScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ProfileSetupScreen } from '../screens/profiles/ProfileSetupScreen';
import { JoinProfileScreen } from '../screens/profiles/sharing/JoinProfileScreen';
import { useAccessEndedToast } from '../screens/profiles/sharing/useAccessEndedToast';
import { selectPreferences } from '../store/preferencesSlice';
import { selectProfiles, selectUser, selectUserId } from '../store/sessionSlice';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 otherwise goes back on a swipe anywhere, such as a drag along a chart.
  fullScreenGestureEnabled: false,
};

const SIGN_IN_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
];

const ROUTES_BY_STAGE = {
  disclaimer: [{ name: 'Disclaimer', component: DisclaimerScreen }],
  signIn: SIGN_IN_ROUTES,
  profileSetup: [
    { name: 'ProfileSetup', component: ProfileSetupScreen },
    { name: 'JoinFirstProfile', component: JoinProfileScreen },
    ...ACCOUNT_ROUTES,
  ],
  // An expired session signs in again without leaving the app.
  main: [{ name: 'Tabs', component: TabNavigator }, ...STACK_ROUTES, ...SIGN_IN_ROUTES],
};

function selectStage(state) {
  const user = selectUser(state);
  if (!selectPreferences(state).hasAcceptedDisclaimer) return 'disclaimer';
  if (!user) return 'signIn';
  if (user.role === 'patient' && selectProfiles(state).length === 0) return 'profileSetup';
  return 'main';
}

export function RootNavigator() {
  const stage = useSelector(selectStage);
  const userId = useSelector(selectUserId);
  useAccessEndedToast();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={(props) => <ProfileGuard {...props} />}
    >
      <Stack.Group navigationKey={`${stage}:${userId}`}>
        {ROUTES_BY_STAGE[stage].map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

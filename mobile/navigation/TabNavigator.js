import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Icon } from '../components/Icon';
import { useTheme } from '../components/ThemeProvider';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { formatBadgeCount, useUnreadCount } from '../screens/notifications/unreadCount';
import { useMarkReadOnOpen } from '../screens/notifications/useMarkReadOnOpen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { selectActiveProfile, selectUser } from '../store/sessionSlice';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: 'home',
  Log: 'calendar',
  Staff: 'medkit',
  Community: 'people',
  Learn: 'book',
  Me: 'person',
};

function TabIcon({ routeName, focused }) {
  const icon = TAB_ICONS[routeName];
  if (focused) return <Icon name={icon} size={24} color="primary" />;
  return <Icon name={`${icon}-outline`} size={24} color="textMuted" />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const insets = useSafeAreaInsets();
  const hasProfile = useSelector((state) => Boolean(selectActiveProfile(state)));
  const isPatient = useSelector((state) => selectUser(state)?.role === 'patient');
  const unreadCount = useUnreadCount();
  useMarkReadOnOpen();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`common.tabs.${route.name}`),
    tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
    tabBarIcon: ({ focused }) => <TabIcon routeName={route.name} focused={focused} />,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarBadgeStyle: {
      ...typography.small,
      lineHeight: 18,
      end: -9,
      backgroundColor: colors.danger,
      color: colors.onTone,
    },
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    // The negative margin lets a long label use its item's padding on a narrow phone.
    tabBarLabelStyle: { ...typography.small, marginHorizontal: -12, maxWidth: 96 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
  });

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      {hasProfile && <Tab.Screen name="Home" component={HomeScreen} />}
      {hasProfile && <Tab.Screen name="Log" component={LogScreen} />}
      {!isPatient && <Tab.Screen name="Staff" component={StaffScreen} />}
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen
        name="Me"
        component={MeScreen}
        options={{ tabBarBadge: formatBadgeCount(unreadCount) }}
      />
    </Tab.Navigator>
  );
}

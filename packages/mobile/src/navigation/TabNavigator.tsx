// The tab bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common';
import { ReminderServices } from '../components/plan/ReminderServices';
import { RideServices } from '../components/rides/RideServices';
import { useAttentionCount } from '../hooks/rides/useRideLists';
import { MapScreen } from '../screens/map/MapScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { RidesScreen } from '../screens/rides/RidesScreen';
import { typography, useTheme } from '../theme';
import { DeparturesNavigator } from './DeparturesNavigator';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Plan: Route,
  Map: MapIcon,
  Departures: Clock,
  Rides: Users,
};
const TAB_BAR_HEIGHT = 56;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const attentionCount = useAttentionCount();
  return (
    <>
      <RideServices />
      <ReminderServices />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarIcon: ({ color }) => (
            <Icon icon={TAB_ICONS[route.name]} size={24} hexColor={color} />
          ),
          tabBarInactiveTintColor: colors.secondaryText,
          // Large labels would be clipped. iOS shows its large content viewer instead.
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: typography.caption,
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: 2,
          },
        })}
      >
        <Tab.Screen name="Plan" component={PlanScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Departures" component={DeparturesNavigator} />
        <Tab.Screen
          name="Rides"
          component={RidesScreen}
          options={{
            tabBarBadge: attentionCount || undefined,
            tabBarBadgeStyle: {
              backgroundColor: colors.primary,
              color: colors.onPrimary,
            },
          }}
        />
      </Tab.Navigator>
    </>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/AppText';
import { getText } from '~/i18n/getText';
import { HistoryScreen } from '~/screens/History/HistoryScreen';
import { InsightsScreen } from '~/screens/Insights/InsightsScreen';
import { MedsScreen } from '~/screens/Meds/MedsScreen';
import { MoreScreen } from '~/screens/More/MoreScreen';
import { TodayScreen } from '~/screens/Today/TodayScreen';
import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { TAB_ICON_FRAME, TabIcon } from './TabIcon';

const TAB_BAR_HEIGHT = 66;

const TABS = [
  { name: 'Today', labelKey: 'today', icon: 'home', component: TodayScreen },
  { name: 'History', labelKey: 'history', icon: 'calendar-clear', component: HistoryScreen },
  { name: 'Insights', labelKey: 'insights', icon: 'stats-chart', component: InsightsScreen },
  { name: 'Meds', labelKey: 'meds', icon: 'medkit', component: MedsScreen },
  { name: 'More', labelKey: 'more', icon: 'ellipsis-horizontal-circle', component: MoreScreen },
] as const;

export type TabParamList = Record<(typeof TABS)[number]['name'], undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // A hidden tab does not recompute its charts after each save.
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: TAB_ICON_FRAME,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: SPACING.xxs / 2,
          backgroundColor: palette.surface,
          borderColor: palette.divider,
        },
      }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => {
        const label = getText(`common.tabs.${labelKey}`);
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: label,
              tabBarIcon: ({ focused }) => (
                <TabIcon name={focused ? icon : `${icon}-outline`} isFocused={focused} />
              ),
              tabBarLabel: ({ focused }) => (
                <AppText
                  variant="gridLabel"
                  weight={focused ? 'semibold' : 'medium'}
                  color={focused ? 'primary' : 'onSurfaceVariant'}
                >
                  {label}
                </AppText>
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';

import { SettingsScreen } from '~/screens/Settings/SettingsScreen';

import { TabNavigator, type TabParamList } from '../TabNavigator';
import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: NavigatorScreenParams<TabParamList> | undefined;
      Settings: undefined;
    }
  }
}

export const diaryRoutes: StackRoute[] = [
  { name: 'Home', component: TabNavigator },
  { name: 'Settings', component: SettingsScreen },
];

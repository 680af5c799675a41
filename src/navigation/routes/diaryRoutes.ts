import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalendarDate } from '~/domain/calendarDate';
import type { EpisodeFormSource } from '~/features/episodes/useEpisodeForm';
import { ActiveEpisodeScreen } from '~/screens/ActiveEpisode/ActiveEpisodeScreen';
import { DailyLogScreen } from '~/screens/DailyLog/DailyLogScreen';
import { EarCheckScreen, type EarCheckParams } from '~/screens/EarCheck/EarCheckScreen';
import { EmergencyContactScreen } from '~/screens/EmergencyContact/EmergencyContactScreen';
import { EpisodeFinishScreen } from '~/screens/EpisodeForm/EpisodeFinishScreen';
import { EpisodeFormScreen } from '~/screens/EpisodeForm/EpisodeFormScreen';
import { HelpCardScreen } from '~/screens/HelpCard/HelpCardScreen';
import { MilestoneScreen, type MilestoneParams } from '~/screens/Milestone/MilestoneScreen';
import { SettingsScreen } from '~/screens/Settings/SettingsScreen';
import { SodiumTargetScreen } from '~/screens/SodiumTarget/SodiumTargetScreen';

import { HomeRoute } from '../HomeRoute';
import type { TabParamList } from '../TabNavigator';
import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: NavigatorScreenParams<TabParamList> | undefined;
      ActiveEpisode: { isEndRequested?: boolean };
      EpisodeFinish: { episodeId: string };
      EpisodeForm: EpisodeFormSource;
      EarCheck: EarCheckParams;
      DailyLog: { date?: CalendarDate };
      HelpCard: undefined;
      Milestone: MilestoneParams;
      Settings: undefined;
      EmergencyContact: undefined;
      SodiumTarget: undefined;
    }
  }
}

export const diaryRoutes: StackRoute[] = [
  { name: 'Home', component: HomeRoute },
  { name: 'ActiveEpisode', component: ActiveEpisodeScreen, transition: 'none' },
  { name: 'EpisodeFinish', component: EpisodeFinishScreen, transition: 'none' },
  { name: 'EpisodeForm', component: EpisodeFormScreen, transition: 'sheet' },
  { name: 'EarCheck', component: EarCheckScreen, transition: 'sheet' },
  { name: 'DailyLog', component: DailyLogScreen, transition: 'sheet' },
  { name: 'HelpCard', component: HelpCardScreen, transition: 'none' },
  { name: 'Milestone', component: MilestoneScreen, transition: 'none' },
  { name: 'Settings', component: SettingsScreen },
  { name: 'EmergencyContact', component: EmergencyContactScreen, transition: 'sheet' },
  { name: 'SodiumTarget', component: SodiumTargetScreen, transition: 'sheet' },
];

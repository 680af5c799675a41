import type { ComponentType } from 'react';

import { ActiveEpisodeScreen } from '~/screens/ActiveEpisode/ActiveEpisodeScreen';
import { ArticleScreen } from '~/screens/Articles/ArticleScreen';
import { ArticlesScreen } from '~/screens/Articles/ArticlesScreen';
import { AskScreen } from '~/screens/Ask/AskScreen';
import { BackupScreen } from '~/screens/Backup/BackupScreen';
import { DailyLogScreen } from '~/screens/DailyLog/DailyLogScreen';
import { DoseFormScreen } from '~/screens/DoseForm/DoseFormScreen';
import { DoseHistoryScreen } from '~/screens/DoseHistory/DoseHistoryScreen';
import { EarCheckScreen } from '~/screens/EarCheck/EarCheckScreen';
import { EmergencyContactScreen } from '~/screens/EmergencyContact/EmergencyContactScreen';
import { EpisodeFinishScreen } from '~/screens/EpisodeForm/EpisodeFinishScreen';
import { EpisodeFormScreen } from '~/screens/EpisodeForm/EpisodeFormScreen';
import { ExportScreen } from '~/screens/Export/ExportScreen';
import { HealthScreen } from '~/screens/Health/HealthScreen';
import { HearingTestFormScreen } from '~/screens/HearingTestForm/HearingTestFormScreen';
import { HearingTestsScreen } from '~/screens/HearingTests/HearingTestsScreen';
import { HelpCardScreen } from '~/screens/HelpCard/HelpCardScreen';
import { PrivacyScreen } from '~/screens/Legal/PrivacyScreen';
import { TermsScreen } from '~/screens/Legal/TermsScreen';
import { MedicationFormScreen } from '~/screens/MedicationForm/MedicationFormScreen';
import { MilestoneScreen } from '~/screens/Milestone/MilestoneScreen';
import { PaywallScreen } from '~/screens/Paywall/PaywallScreen';
import { SettingsScreen } from '~/screens/Settings/SettingsScreen';
import { SodiumTargetScreen } from '~/screens/SodiumTarget/SodiumTargetScreen';
import { SyncScreen } from '~/screens/Sync/SyncScreen';
import { SyncJoinScreen } from '~/screens/SyncJoin/SyncJoinScreen';
import { SyncKeyScreen } from '~/screens/SyncKey/SyncKeyScreen';
import { TreatmentFormScreen } from '~/screens/TreatmentForm/TreatmentFormScreen';
import { TreatmentsScreen } from '~/screens/Treatments/TreatmentsScreen';
import { WeatherScreen } from '~/screens/Weather/WeatherScreen';

import { HomeRoute } from './HomeRoute';
import type { RootParams } from './RootParams';

type StackRoute = {
  [Name in keyof RootParams]: {
    name: Name;
    component: ComponentType<{ route: { params: RootParams[Name] } }>;
    /** `sheet` rises from the bottom, and `none` never animates. The default slides sideways. */
    transition?: 'sheet' | 'none';
  };
}[keyof RootParams];

export const ROUTES: StackRoute[] = [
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
  { name: 'MedicationForm', component: MedicationFormScreen, transition: 'sheet' },
  { name: 'DoseForm', component: DoseFormScreen, transition: 'sheet' },
  { name: 'DoseHistory', component: DoseHistoryScreen },
  { name: 'HearingTests', component: HearingTestsScreen },
  { name: 'HearingTestForm', component: HearingTestFormScreen, transition: 'sheet' },
  { name: 'Treatments', component: TreatmentsScreen },
  { name: 'TreatmentForm', component: TreatmentFormScreen, transition: 'sheet' },
  { name: 'Weather', component: WeatherScreen },
  { name: 'Health', component: HealthScreen },
  { name: 'Export', component: ExportScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'Ask', component: AskScreen },
  { name: 'Articles', component: ArticlesScreen },
  { name: 'Article', component: ArticleScreen },
  { name: 'Paywall', component: PaywallScreen, transition: 'sheet' },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Terms', component: TermsScreen },
  { name: 'Sync', component: SyncScreen },
  { name: 'SyncKey', component: SyncKeyScreen },
  { name: 'SyncJoin', component: SyncJoinScreen, transition: 'sheet' },
];

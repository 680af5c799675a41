import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalendarDate } from '~/domain/calendarDate';
import type { ArticleId } from '~/features/articles/articleCatalog';
import type { EpisodeFormSource } from '~/features/episodes/useEpisodeForm';
import type { EarCheckParams } from '~/screens/EarCheck/EarCheckScreen';
import type { MilestoneParams } from '~/screens/Milestone/MilestoneScreen';

import type { TabParamList } from './TabNavigator';

export type RootParams = {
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

  MedicationForm: { medicationId?: string };
  /** Without `doseId`, the form adds a dose on `date`. */
  DoseForm: { date: CalendarDate; doseId?: string };
  DoseHistory: undefined;

  HearingTests: undefined;
  HearingTestForm: { date?: CalendarDate };
  Treatments: undefined;
  TreatmentForm: { date?: CalendarDate; treatmentId?: string };

  Weather: undefined;

  Health: undefined;

  Export: undefined;
  Backup: undefined;

  Ask: undefined;

  Articles: undefined;
  Article: { articleId: ArticleId };

  Paywall: { reason: 'medicationLimit' } | undefined;
  Privacy: undefined;
  Terms: undefined;

  Sync: undefined;
  SyncKey: undefined;
  SyncJoin: undefined;
};

// Types `useNavigation()` everywhere, so that screens import nothing from this layer.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

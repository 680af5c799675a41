import { isDateInRange } from '~/domain/calendarDate';
import { sortEpisodesByStart } from '~/domain/episodes';
import { getStartDate } from '~/domain/episodeStatistics';
import { getText } from '~/i18n/getText';

import { buildSeverityChart } from './buildSeverityChart';
import { buildSymptomChart } from './buildSymptomChart';
import { buildTimelineChart, type TimelineRecords } from './buildTimelineChart';
import { buildWeekdayChart } from './buildWeekdayChart';
import type { ChartContext } from './ChartContext';

/** Builds the Episodes pane. An episode belongs to the range in which it starts. */
export function buildEpisodeInsights(records: TimelineRecords, context: ChartContext) {
  const episodes = sortEpisodesByStart(
    records.episodes.filter((episode) => isDateInRange(getStartDate(episode), context.range)),
  );
  const hasEpisodes = episodes.length > 0;
  const noEpisodesMessage = getText(
    records.episodes.length > 0 ? 'insights.noEpisodesInRange' : 'insights.noEpisodesYet',
  );
  return {
    emptyMessages: {
      episodes: noEpisodesMessage,
      severity: hasEpisodes ? getText('insights.severity.unrated') : noEpisodesMessage,
      symptoms: hasEpisodes ? getText('insights.symptoms.untagged') : noEpisodesMessage,
    },
    severity: buildSeverityChart(episodes, context),
    weekdays: buildWeekdayChart(episodes, context),
    symptoms: buildSymptomChart(episodes, context),
    timeline: buildTimelineChart(records, context),
  };
}

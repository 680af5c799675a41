import { compact } from 'es-toolkit/array';

import { describeMetrics } from '~/components/charts/describeChart';
import type { Metrics } from '~/components/charts/MetricsHeadline';
import { getTrailingRange, toDayIndex, type CalendarDate } from '~/domain/calendarDate';
import { listEpisodeDates } from '~/domain/episodeStatistics';
import type { HearingVisit } from '~/domain/hearing';
import type { Episode } from '~/domain/records/episode';
import { FREQUENCIES_HZ, type FrequencyHz } from '~/domain/records/hearingTest';
import { getText, joinParts } from '~/i18n/getText';

import {
  buildAverageMetrics,
  buildEarMetric,
  describeAverages,
  type HearingContext,
} from './describeHearing';

/** An episode in this many days, through the date of a test, is mentioned beside the test. */
const RECENT_EPISODE_DAY_COUNT = 15;

function describeRecentEpisode(
  date: CalendarDate,
  episodes: readonly Episode[],
  currentDate: CalendarDate,
): string | null {
  const range = getTrailingRange(date, RECENT_EPISODE_DAY_COUNT);
  const episodeDate = listEpisodeDates(episodes, range, currentDate).at(-1);
  if (!episodeDate) return null;
  const count = toDayIndex(date) - toDayIndex(episodeDate);
  return getText(`hearing.audiogram.${count === 0 ? 'onEpisodeDay' : 'afterEpisode'}`, { count });
}

function describeWordScores({ results }: HearingVisit): string | null {
  const scores = results.flatMap(({ test: { ear, wordRecognitionPct } }) =>
    wordRecognitionPct === null
      ? []
      : getText('hearing.earResult', {
          ear: getText(`records.ears.${ear}`),
          result: getText('hearing.percent', { value: wordRecognitionPct }),
        }),
  );
  return scores.length > 0 ? getText('hearing.wordScores', { scores: scores.join(', ') }) : null;
}

/** Builds the text around the audiogram of `visit`. */
export function buildAudiogramChart(
  visit: HearingVisit,
  episodes: readonly Episode[],
  { formatter, currentDate }: HearingContext,
) {
  const { date, results } = visit;
  const dateText = formatter.formatRecentDate(date, currentDate);
  const thresholds = results.flatMap(({ test }) => Object.values(test.thresholds));
  const lacksAverage = results.some(({ averageDb }) => averageDb === null);
  return {
    dateText,
    frequencies: FREQUENCIES_HZ.filter((frequencyHz) =>
      results.some(({ test }) => frequencyHz in test.thresholds),
    ),
    headline: {
      metrics: buildAverageMetrics(visit, formatter),
      caption: getText('hearing.audiogram.averageCaption'),
    },
    summary: getText('hearing.audiogram.summary', {
      date: dateText,
      results: describeAverages(visit, formatter),
    }),
    wordScores: describeWordScores(visit),
    footnote: compact([
      getText('hearing.audiogram.readingGuide'),
      thresholds.includes('noResponse') && getText('hearing.audiogram.arrowGuide'),
      lacksAverage && getText('hearing.audiogram.missingAverage'),
      describeRecentEpisode(date, episodes, currentDate),
    ]).join('\n'),
  };
}

function buildThresholdMetrics({ results }: HearingVisit, frequencyHz: FrequencyHz) {
  return results.map(({ test: { ear, thresholds } }) => {
    const threshold = thresholds[frequencyHz];
    if (typeof threshold === 'number') {
      return buildEarMetric(ear, String(threshold), getText('hearing.decibels'));
    }
    return buildEarMetric(
      ear,
      null,
      getText(threshold ? 'hearing.noResponse' : 'hearing.notTested'),
    );
  });
}

/** Returns each ear's threshold at `frequencyHz`. */
export function buildFrequencyHeadline(visit: HearingVisit, frequencyHz: FrequencyHz): Metrics {
  return {
    metrics: buildThresholdMetrics(visit, frequencyHz),
    caption: getText('hearing.frequency', { value: frequencyHz }),
  };
}

/** Returns the overlaid visit's averages, or its thresholds while `frequencyHz` is inspected. */
export function describeEarlierVisit(
  visit: HearingVisit,
  frequencyHz: FrequencyHz | undefined,
  { formatter, currentDate }: HearingContext,
): string {
  const metrics = frequencyHz
    ? buildThresholdMetrics(visit, frequencyHz)
    : buildAverageMetrics(visit, formatter);
  return joinParts(formatter.formatRecentDate(visit.date, currentDate), describeMetrics(metrics));
}

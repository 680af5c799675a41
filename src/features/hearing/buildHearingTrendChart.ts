import type { Metrics } from '~/components/charts/MetricsHeadline';
import { addCalendarDays, countDays } from '~/domain/calendarDate';
import { listEpisodeDates } from '~/domain/episodeStatistics';
import type { HearingVisit } from '~/domain/hearing';
import type { Episode } from '~/domain/records/episode';
import { getText, joinParts } from '~/i18n/getText';

import { buildAverageMetrics, describeAverages, type HearingContext } from './describeHearing';

export type HearingTrendChart = NonNullable<ReturnType<typeof buildHearingTrendChart>>;

/** The axis starts before the first test by this share of its length, and by two weeks or more. */
const LEADING_MARGIN_RATIO = 0.04;
const MIN_LEADING_MARGIN_DAYS = 14;

/** Spans every visit that has a pure-tone average. Returns null when none has. */
export function buildHearingTrendChart(
  allVisits: readonly HearingVisit[],
  episodes: readonly Episode[],
  { formatter, currentDate }: HearingContext,
) {
  const visits = allVisits.filter(({ results }) =>
    results.some(({ averageDb }) => averageDb !== null),
  );
  const [firstVisit] = visits;
  const latestVisit = visits.at(-1);
  if (!firstVisit || !latestVisit) return null;

  const to = latestVisit.date > currentDate ? latestVisit.date : currentDate;
  const marginDays = Math.max(
    MIN_LEADING_MARGIN_DAYS,
    Math.round(countDays({ from: firstVisit.date, to }) * LEADING_MARGIN_RATIO),
  );
  const range = { from: addCalendarDays(firstVisit.date, -marginDays), to };
  return {
    visits,
    latestVisit,
    range,
    episodeDates: listEpisodeDates(episodes, range, currentDate),
    summary: getText('hearing.trend.summary', {
      count: visits.length,
      date: formatter.formatRecentDate(latestVisit.date, currentDate),
      results: describeAverages(latestVisit, formatter),
    }),
  };
}

export function buildVisitHeadline(
  visit: HearingVisit,
  { formatter, currentDate }: HearingContext,
): Metrics {
  return {
    metrics: buildAverageMetrics(visit, formatter),
    caption: joinParts(
      getText('hearing.trend.average'),
      formatter.formatRecentDate(visit.date, currentDate),
    ),
  };
}

import type { Headline } from '~/components/charts/ChartHeadline';
import { classifyRangeLength } from '~/components/charts/geometry/rangeLength';
import { averageByPeriod } from '~/components/charts/geometry/timeSeriesGeometry';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { getStartDate } from '~/domain/episodeStatistics';
import { getInstantTime } from '~/domain/instant';
import { computeMeanValue, listPeriods, type DailyValue } from '~/domain/periods';
import type { Episode } from '~/domain/records/episode';
import { formatDuration } from '~/i18n/formatDuration';
import { getText, joinParts } from '~/i18n/getText';

import { formatPeriod, type ChartContext } from './ChartContext';

interface SeverityRating extends DailyValue {
  episode: Episode;
}

export type SeverityChart = NonNullable<ReturnType<typeof buildSeverityChart>>;

const MEAN_UNITS = {
  week: 'week',
  month: 'week',
  quarter: 'month',
  year: 'month',
  multiYear: 'year',
} as const;

/** Returns null when none of `episodes` is rated. An unrated episode is left out of every mean. */
export function buildSeverityChart(episodes: readonly Episode[], context: ChartContext) {
  const ratings = episodes.flatMap((episode): SeverityRating[] =>
    episode.severity === null
      ? []
      : [{ date: getStartDate(episode), value: episode.severity, episode }],
  );
  const overallMean = computeMeanValue(ratings);
  if (overallMean === null) return null;

  const meanUnit = MEAN_UNITS[classifyRangeLength(context.range)];
  const means = averageByPeriod(ratings, listPeriods(context.range, meanUnit));
  const mean = context.formatter.formatNumber(overallMean);
  const period = formatPeriod(context);
  const ratedText = getText('common.episodeCount', { count: ratings.length });
  const share = getText('insights.episodeShare', { part: ratings.length, count: episodes.length });
  const isEveryEpisodeRated = ratings.length === episodes.length;
  const headline: Headline = {
    value: mean,
    unit: getText(ratings.length > 1 ? 'insights.severity.averageUnit' : 'insights.severity.unit'),
    caption: joinParts(
      isEveryEpisodeRated ? ratedText : getText('insights.severity.ratedShare', { share }),
      period,
    ),
  };
  const summary = getText('insights.severity.summary', { period, mean, episodes: ratedText });
  return { ratings, means, meanUnit, headline, summary };
}

export function buildRatingHeadline(
  { date, value, episode }: SeverityRating,
  { formatter, currentDate }: ChartContext,
): Headline {
  const durationMs = getEpisodeDurationMs(episode);
  return {
    value: String(value),
    unit: getText('insights.severity.unit'),
    caption: joinParts(
      formatter.formatRecentDate(date, currentDate),
      formatter.formatTime(getInstantTime(episode.startAt)),
      durationMs !== null && formatDuration(durationMs),
    ),
  };
}

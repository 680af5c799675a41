import type { Headline } from '~/components/charts/ChartHeadline';
import { countEpisodesByWeekday } from '~/domain/episodeStatistics';
import type { Episode } from '~/domain/records/episode';
import { getText, joinParts } from '~/i18n/getText';

import { formatPeriod, type ChartContext } from './ChartContext';

export type WeekdayChart = NonNullable<ReturnType<typeof buildWeekdayChart>>;

function namePeakDays([first = '', second, ...others]: string[]): string {
  if (others.length > 0) return getText('insights.weekdays.tie');
  return second ? getText('insights.weekdays.pair', { first, second }) : first;
}

/** Returns null without episodes. A tie never names one day as the most common. */
export function buildWeekdayChart(episodes: readonly Episode[], context: ChartContext) {
  if (episodes.length === 0) return null;
  const { formatWeekday, locale } = context.formatter;
  const period = formatPeriod(context);
  const counts = countEpisodesByWeekday(episodes, locale.weekStartsOn);
  const peakCount = Math.max(...counts.map(({ count }) => count));
  const formatShare = (part: number) =>
    getText('insights.episodeShare', { part, count: episodes.length });

  const days = counts.map(({ weekday, count }) => ({
    count,
    label: formatWeekday(weekday, 'weekdayShort'),
    isPeak: count === peakCount,
    headline: { value: formatWeekday(weekday), caption: joinParts(formatShare(count), period) },
  }));
  const peakNames = days.filter(({ isPeak }) => isPeak).map(({ headline }) => headline.value);
  const share = formatShare(peakCount);
  const headline: Headline = {
    value: namePeakDays(peakNames),
    caption: joinParts(
      peakNames.length > 1 ? getText('insights.weekdays.each', { share }) : share,
      period,
    ),
  };
  const summary = getText('insights.weekdays.summary', {
    period,
    counts: days.map((day) => `${day.headline.value} ${day.count}`).join(', '),
  });
  return { days, headline, summary };
}

import { min } from 'd3-array';
import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Headline } from '~/components/charts/ChartHeadline';
import { classifyRangeLength } from '~/components/charts/geometry/rangeLength';
import type { PeriodMean } from '~/components/charts/geometry/timeSeriesGeometry';
import { isDateInRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getStartDate } from '~/domain/episodeStatistics';
import { groupByPeriod, listPeriods } from '~/domain/periods';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { getText, joinParts } from '~/i18n/getText';

import { formatPeriod, type ChartContext } from './ChartContext';

export type TimelineRecords = Pick<DiaryRecords, 'episodes' | 'hearingTests' | 'treatments'>;

export type TimelineChart = ReturnType<typeof buildTimelineChart>;

const BAR_UNITS = {
  week: 'day',
  month: 'week',
  quarter: 'month',
  year: 'month',
  multiYear: 'month',
} as const;

/** Returns each date in `range` on which an ear was tested. */
export function listTestDates(
  hearingTests: DiaryRecords['hearingTests'],
  range: DateRange,
): CalendarDate[] {
  return uniq(hearingTests.map(({ date }) => date)).filter((date) => isDateInRange(date, range));
}

function buildCountHeadline(count: number | null, caption: string): Headline {
  return count === null
    ? { value: null, caption }
    : { value: String(count), unit: getText('insights.timeline.unit', { count }), caption };
}

/**
 * Counts episodes in each day, week or month, and lists the treatments and hearing tests among
 * them. A period before the diary's first episode has a null count, since nothing is known of it.
 */
export function buildTimelineChart(records: TimelineRecords, context: ChartContext) {
  const { range } = context;
  const unit = BAR_UNITS[classifyRangeLength(range)];
  const firstEpisodeDate = min(records.episodes, getStartDate);
  const series = groupByPeriod(records.episodes, listPeriods(range, unit), getStartDate).map(
    ({ period, items }): PeriodMean => ({
      period,
      value: firstEpisodeDate && period.to >= firstEpisodeDate ? items.length : null,
    }),
  );
  const treatments = records.treatments.filter(({ date }) => isDateInRange(date, range));
  const testDates = listTestDates(records.hearingTests, range);
  const episodeCount = sumBy(series, ({ value }) => value ?? 0);
  const title = getText(`insights.timeline.titles.${unit}`);
  const period = formatPeriod(context);
  const counts = [
    getText('common.episodeCount', { count: episodeCount }),
    getText('insights.timeline.treatmentCount', { count: treatments.length }),
    getText('insights.timeline.testCount', { count: testDates.length }),
  ].join(', ');
  return {
    title,
    unit,
    series,
    treatments,
    testDates,
    isEmpty: episodeCount + treatments.length + testDates.length === 0,
    headline: buildCountHeadline(firstEpisodeDate ? episodeCount : null, period),
    summary: getText('insights.timeline.summary', { title, period, counts }),
  };
}

/** Returns the headline of one bar, and the treatments and hearing tests of its period by date. */
export function describeTimelinePeriod(
  { period, value }: PeriodMean,
  { treatments, testDates }: TimelineChart,
  context: ChartContext,
) {
  const events = [
    ...treatments,
    ...testDates.map((date) => ({ date, label: getText('hearing.test') })),
  ].filter(({ date }) => isDateInRange(date, period));
  const caption = joinParts(
    formatPeriod(context, period),
    value === null && getText('insights.timeline.beforeDiary'),
  );
  return {
    headline: buildCountHeadline(value, caption),
    events: sortBy(events, ['date']).map(({ date, label }) =>
      joinParts(context.formatter.formatRecentDate(date, context.currentDate), label),
    ),
  };
}

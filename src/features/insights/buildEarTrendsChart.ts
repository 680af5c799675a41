import { maxBy } from 'es-toolkit/array';

import { describeEpisodeDays, describeMetrics } from '~/components/charts/describeChart';
import { buildSeries, listSeriesPeriods } from '~/components/charts/geometry/timeSeriesGeometry';
import type { LabelledMetric, Metrics } from '~/components/charts/MetricsHeadline';
import { isDateInRange, type DateRange } from '~/domain/calendarDate';
import { filterChecksByEar, listDailyEarRatings } from '~/domain/earRatings';
import { listEpisodeDates } from '~/domain/episodeStatistics';
import { computeMeanValue } from '~/domain/periods';
import type { Ear } from '~/domain/records/commonFields';
import { EAR_SYMPTOMS, type EarCheck, type EarSymptom } from '~/domain/records/earCheck';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { getText, joinParts } from '~/i18n/getText';

import { listTestDates } from './buildTimelineChart';
import { formatPeriod, type ChartContext } from './ChartContext';

export type EarTrendsChart = NonNullable<ReturnType<typeof buildEarTrendsChart>>;

/** Offers `both` only when no check names one side, since it otherwise counts towards each side. */
function listEarOptions(earChecks: readonly EarCheck[]): Ear[] {
  const hasOneSidedCheck = earChecks.some(({ ear }) => ear === 'left' || ear === 'right');
  const candidates: Ear[] = hasOneSidedCheck ? ['left', 'right', 'unknown'] : ['both', 'unknown'];
  return candidates.filter((ear) => filterChecksByEar(earChecks, ear).length > 0);
}

function buildMetric(
  symptom: EarSymptom,
  rating: number | null,
  { formatter }: ChartContext,
): LabelledMetric {
  return {
    label: getText(`insights.ears.shortNames.${symptom}`),
    value: rating === null ? null : formatter.formatNumber(rating),
  };
}

/**
 * Charts `preferredEar`, or the most checked ear if it has no check. `records.earChecks` are those
 * of the range. Returns null when there are none.
 */
export function buildEarTrendsChart(
  records: Pick<DiaryRecords, 'earChecks' | 'episodes' | 'hearingTests'>,
  preferredEar: Ear | null,
  context: ChartContext,
) {
  const { range, currentDate } = context;
  const earOptions = listEarOptions(records.earChecks);
  const ear =
    earOptions.find((option) => option === preferredEar) ??
    maxBy(earOptions, (option) => filterChecksByEar(records.earChecks, option).length);
  if (!ear) return null;

  const ratings = listDailyEarRatings(filterChecksByEar(records.earChecks, ear), range);
  const metrics = EAR_SYMPTOMS.map((symptom) =>
    buildMetric(symptom, computeMeanValue(ratings[symptom]), context),
  );
  const period = formatPeriod(context);
  const earName = getText(`records.earNames.${ear}`);
  return {
    ear,
    earName,
    earOptions,
    periods: listSeriesPeriods(range),
    rows: EAR_SYMPTOMS.map((symptom) => ({
      symptom,
      series: buildSeries(ratings[symptom], range),
    })),
    episodeDates: listEpisodeDates(records.episodes, range, currentDate),
    testDates: listTestDates(records.hearingTests, range),
    headline: { metrics, caption: joinParts(getText('insights.ears.average'), period) },
    summary: getText('insights.ears.summary', {
      ear: earName,
      period,
      ratings: describeMetrics(metrics),
    }),
  };
}

/** Returns the ratings of one `period` of the chart's series. */
export function buildEarPeriodHeadline(
  period: DateRange,
  { rows, episodeDates, testDates }: EarTrendsChart,
  context: ChartContext,
): Metrics {
  const metrics = rows.map(({ symptom, series }) => {
    const rating = series.find((point) => point.period.from === period.from)?.value ?? null;
    return buildMetric(symptom, rating, context);
  });
  const hasCheck = metrics.some(({ value }) => value !== null);
  const ratingKey = period.from === period.to ? 'rating' : 'average';
  return {
    metrics,
    caption: joinParts(
      getText(`insights.ears.${hasCheck ? ratingKey : 'noCheck'}`),
      formatPeriod(context, period),
      describeEpisodeDays(episodeDates, period),
      testDates.some((date) => isDateInRange(date, period)) && getText('hearing.test'),
    ),
  };
}

import type { Headline } from '~/components/charts/ChartHeadline';
import { countSymptoms } from '~/domain/episodeStatistics';
import type { Episode } from '~/domain/records/episode';
import { getText, joinParts } from '~/i18n/getText';

import { formatPeriod, type ChartContext } from './ChartContext';
import { getSymptomLabel } from '../episodes/getSymptomLabel';

export type SymptomChart = NonNullable<ReturnType<typeof buildSymptomChart>>;

/** Returns null when none of `episodes` has a symptom. */
export function buildSymptomChart(episodes: readonly Episode[], context: ChartContext) {
  const counts = countSymptoms(episodes);
  const [peak] = counts;
  if (!peak) return null;
  const period = formatPeriod(context);
  const formatShare = (part: number) =>
    getText('insights.episodeShare', { part, count: episodes.length });
  const formatCaption = (count: number, note?: string | false) =>
    joinParts(getText('insights.symptoms.share', { share: formatShare(count) }), note, period);

  const rows = counts.map(({ symptom, count }) => ({
    count,
    /** Relative to the most frequent symptom. */
    fraction: count / peak.count,
    isPeak: count === peak.count,
    headline: { value: getSymptomLabel(symptom), caption: formatCaption(count) },
  }));
  const tiedCount = rows.filter(({ isPeak }) => isPeak).length - 1;
  const symptom = getSymptomLabel(peak.symptom);
  const headline: Headline = {
    value: symptom,
    caption: formatCaption(
      peak.count,
      tiedCount > 0 && getText('insights.symptoms.tie', { count: tiedCount }),
    ),
  };
  const share = formatShare(peak.count);
  const summary = getText('insights.symptoms.summary', { period, symptom, share });
  return { rows, headline, summary };
}

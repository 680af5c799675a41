import { compact, uniq } from 'es-toolkit/array';

import type { SymbolStyle } from '~/components/charts/ChartSymbols';
import { EAR_SHAPES } from '~/components/charts/geometry/audiogramGeometry';
import type { LabelledMetric } from '~/components/charts/MetricsHeadline';
import type { CalendarDate } from '~/domain/calendarDate';
import type { EarResult, HearingVisit } from '~/domain/hearing';
import type { TestedEar } from '~/domain/records/hearingTest';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

export interface HearingContext {
  formatter: Formatter;
  currentDate: CalendarDate;
}

export function getEarSymbol(ear: TestedEar): SymbolStyle {
  return { shape: EAR_SHAPES[ear], color: `${ear}Ear`, strokeWidth: 2 };
}

export function buildEarMetric(
  ear: TestedEar,
  value: string | null,
  unit?: string,
): LabelledMetric {
  return { label: getText(`records.earNames.${ear}`), symbol: getEarSymbol(ear), value, unit };
}

/** Returns the pure-tone average of each tested ear. */
export function buildAverageMetrics({ results }: HearingVisit, formatter: Formatter) {
  return results.map(({ test, averageDb }) =>
    averageDb === null
      ? buildEarMetric(test.ear, null)
      : buildEarMetric(test.ear, formatter.formatNumber(averageDb), getText('hearing.decibels')),
  );
}

/** Returns `Left 40 dB, Right 15 dB`. */
export function describeAverages({ results }: HearingVisit, formatter: Formatter): string {
  return results
    .map(({ test, averageDb }) =>
      getText('hearing.earResult', {
        ear: getText(`records.ears.${test.ear}`),
        result:
          averageDb === null
            ? getText('hearing.noAverage')
            : getText('hearing.level', { value: formatter.formatNumber(averageDb) }),
      }),
    )
    .join(', ');
}

function describeChange({ test, change }: EarResult, { formatter, currentDate }: HearingContext) {
  if (!change?.isSignificant) return [];
  return getText(change.deltaDb > 0 ? 'hearing.trend.worse' : 'hearing.trend.better', {
    ear: getText(`records.earNames.${test.ear}`),
    value: formatter.formatNumber(Math.abs(change.deltaDb)),
    date: formatter.formatRecentDate(change.sinceDate, currentDate),
  });
}

/** Returns one line for each ear whose average changed significantly since its previous test. */
export function describeChanges(visit: HearingVisit, context: HearingContext): string[] {
  return visit.results.flatMap((result) => describeChange(result, context));
}

/** Returns the notes of `visit`. Each ear's record holds a copy, so equal notes appear once. */
export function getVisitNotes({ results }: HearingVisit): string {
  return uniq(compact(results.map(({ test }) => test.notes))).join('\n');
}

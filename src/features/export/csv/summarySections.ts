import { round } from 'es-toolkit/math';

import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import { countSymptoms } from '~/domain/episodeStatistics';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import type { TriggerAnalysis } from '~/features/triggers/analyzeTriggers';
import { describeTriggerResult } from '~/features/triggers/describeTriggerResult';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import type { ExportRecords } from '../exportRecords';
import { createSection, getColumnNames, type CsvSection } from './csvSection';

const RATIO_FRACTION_DIGITS = 2;

export function buildTitleSection(range: DateRange, currentDate: CalendarDate): CsvSection {
  return createSection(
    getText('exporting.csv.title'),
    getColumnNames('from', 'to', 'exportedOn'),
    [range],
    ({ from, to }) => [from, to, currentDate],
  );
}

export function buildSymptomSection({ episodes }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.symptomFrequencies'),
    getColumnNames('symptom', 'episodes', 'share'),
    countSymptoms(episodes),
    ({ symptom, count }) => [
      getSymptomLabel(symptom),
      count,
      Math.round((100 * count) / episodes.length),
    ],
  );
}

export function buildTriggerSection(analysis: TriggerAnalysis, formatter: Formatter): CsvSection {
  return createSection(
    getText('exporting.triggerCorrelations'),
    [
      ...getColumnNames('factor', 'from', 'to', 'result', 'evidence', 'ratio'),
      ...getColumnNames('factorDays', 'factorOutcomes', 'otherDays', 'otherOutcomes'),
    ],
    analysis.results,
    (result) => {
      const { name, sentence, evidenceLabel } = describeTriggerResult(result, formatter);
      const description = [name, analysis.period.from, analysis.period.to, sentence, evidenceLabel];
      if (result.association === 'notEnoughData') return description;
      return [
        ...description,
        result.ratio === null ? null : round(result.ratio, RATIO_FRACTION_DIGITS),
        result.bucketDayCount,
        result.bucketOutcomeCount,
        result.otherDayCount,
        result.otherOutcomeCount,
      ];
    },
  );
}

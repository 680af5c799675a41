import type { HearingTest } from '~/domain/records/hearingTest';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import type { Treatment } from '~/domain/records/treatment';

import { getSampleUpdatedAt, type SampleContext } from './SampleContext';

const THRESHOLDS_BY_EAR = {
  left: { 250: 50, 500: 45, 1000: 40, 2000: 25, 4000: 30, 8000: 35 },
  right: { 250: 10, 500: 5, 1000: 10, 2000: 10, 4000: 15, 8000: 20 },
};

const TREATMENTS: Pick<Treatment, 'kind' | 'label'>[] = [
  { kind: 'injection', label: 'Steroid injection, left ear' },
  { kind: 'dietChange', label: 'Started a low-salt diet' },
  { kind: 'medicationChange', label: 'Betahistine dose changed' },
];

export function generateHearingRecords({
  days,
  random,
}: SampleContext): Pick<DiaryRecords, 'hearingTests' | 'treatments'> {
  const listEveryNthDay = (interval: number, daysBeforeEnd: number) =>
    days.filter((_, index) => (days.length - 1 - index) % interval === daysBeforeEnd);
  return {
    hearingTests: listEveryNthDay(120, 16).flatMap((day) =>
      (['left', 'right'] as const).map((ear): HearingTest => ({
        id: random.drawUuid(),
        updatedAt: getSampleUpdatedAt(day),
        date: day.date,
        ear,
        thresholds: Object.fromEntries(
          Object.entries(THRESHOLDS_BY_EAR[ear]).map(([frequencyHz, thresholdDb]) => [
            frequencyHz,
            thresholdDb + 5 * random.drawInteger(0, 2),
          ]),
        ),
        wordRecognitionPct: ear === 'left' ? 84 : 100,
        notes: '',
      })),
    ),
    treatments: listEveryNthDay(170, 55).map((day) => ({
      id: random.drawUuid(),
      updatedAt: getSampleUpdatedAt(day),
      date: day.date,
      ...random.drawItem(TREATMENTS),
    })),
  };
}

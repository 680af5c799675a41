import type { HearingTest, TestedEar } from '~/domain/records/hearingTest';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { TREATMENT_KINDS, type TreatmentKind } from '~/domain/records/treatment';

import { getSampleUpdatedAt, type SampleContext } from './SampleContext';

const THRESHOLDS_BY_EAR = {
  left: { 250: 40, 500: 35, 1000: 25, 2000: 15, 4000: 20, 8000: 25 },
  right: { 250: 10, 500: 5, 1000: 10, 2000: 10, 4000: 15, 8000: 20 },
};

/** The left ear fluctuates: every third visit, ending with the latest, is worse by this much. */
const FLARE_LOSS_DB = 15;

const LABELS_BY_KIND: Record<TreatmentKind, string[]> = {
  medicationChange: ['Started betahistine', 'Betahistine dose changed'],
  injection: ['Steroid injection, left ear', 'Gentamicin injection, left ear'],
  surgery: ['Grommet fitted, left ear', 'Endolymphatic sac surgery'],
  dietChange: ['Started a low-salt diet', 'Stopped drinking coffee'],
};

function getFlareLossDb(ear: TestedEar, laterVisitCount: number): number {
  return ear === 'left' && laterVisitCount % 3 === 0 ? FLARE_LOSS_DB : 0;
}

export function generateHearingRecords({
  days,
  random,
}: SampleContext): Pick<DiaryRecords, 'hearingTests' | 'treatments'> {
  const listEveryNthDay = (interval: number, daysBeforeEnd: number) =>
    days.filter((_, index) => (days.length - 1 - index) % interval === daysBeforeEnd);
  return {
    hearingTests: listEveryNthDay(120, 16).flatMap((day, index, visitDays) =>
      (['left', 'right'] as const).map((ear): HearingTest => ({
        id: random.drawUuid(),
        updatedAt: getSampleUpdatedAt(day),
        date: day.date,
        ear,
        thresholds: Object.fromEntries(
          Object.entries(THRESHOLDS_BY_EAR[ear]).map(([frequencyHz, thresholdDb]) => [
            frequencyHz,
            thresholdDb +
              getFlareLossDb(ear, visitDays.length - 1 - index) +
              5 * random.drawInteger(0, 2),
          ]),
        ),
        wordRecognitionPct: ear === 'left' ? 84 : 100,
        notes: '',
      })),
    ),
    treatments: listEveryNthDay(170, 55).map((day, index) => {
      const kind = TREATMENT_KINDS[index % TREATMENT_KINDS.length] as TreatmentKind;
      return {
        id: random.drawUuid(),
        updatedAt: getSampleUpdatedAt(day),
        date: day.date,
        kind,
        label: random.drawItem(LABELS_BY_KIND[kind]),
      };
    }),
  };
}

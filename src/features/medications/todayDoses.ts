import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import type { Runtime } from '~/state/runtime';

import { buildDoseRow, type DoseRowModel } from './describeDose';
import { loadDoses } from './loadDoses';

export interface TodayDoses {
  hasMedications: boolean;
  rows: DoseRowModel[];
  /** The rows that are due or overdue. */
  dueRows: DoseRowModel[];
  nextRow: DoseRowModel | undefined;
  /** `1 of 4`: the taken doses out of all doses. */
  takenCountText: string;
}

/** Returns the view model of the doses cards on Today and Meds. */
export function loadTodayDoses(runtime: Runtime, formatter: Formatter): TodayDoses {
  const { clock } = runtime.services;
  const rows = loadDoses(runtime, getCurrentDate(clock)).map((dose) =>
    buildDoseRow(dose, clock.getNowMs(), formatter),
  );
  return {
    hasMedications: runtime.diary.listRecords('medications').length > 0,
    rows,
    dueRows: rows.filter(({ state }) => state === 'due' || state === 'overdue'),
    nextRow: rows.find(({ state }) => state === 'upcoming'),
    takenCountText: getText('common.valueOutOf', {
      value: rows.filter(({ state }) => state === 'taken').length,
      max: rows.length,
    }),
  };
}

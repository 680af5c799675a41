import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

import { getAmountUnits } from '~/domain/amountUnits';
import type { CalendarDate } from '~/domain/calendarDate';
import {
  dailyLogSchema,
  MAX_AMOUNTS,
  type AmountField,
  type DailyLog,
} from '~/domain/records/dailyLog';
import { preferencesSchema, type Preferences } from '~/domain/records/preferences';
import { getSodiumLevel } from '~/domain/sodium';
import type { Formatter } from '~/i18n/createFormatter';
import { getPreferences, updatePreferences } from '~/state/preferences';
import type { Runtime } from '~/state/runtime';

import { formatAmountInput } from './formatAmount';
import { FACTOR_COUNT, listMissingFactors } from './listMissingFactors';
import { parseAmount } from './parseAmount';

const inputSchema = dailyLogSchema
  .pick({ sodiumLevel: true, stress: true, prefilled: true })
  .extend({
    sodiumUnit: preferencesSchema.shape.sodiumUnit,
    /** The text of each field, in its displayed unit. */
    amounts: z.object(mapValues(MAX_AMOUNTS, () => z.string())),
  });

export type DailyLogInput = z.infer<typeof inputSchema>;

export interface DailyLogSubmission {
  log: Omit<DailyLog, 'updatedAt'>;
  sodiumUnit: Preferences['sodiumUnit'];
}

export interface DailyLogFormContext {
  date: CalendarDate;
  storedLog: DailyLog | undefined;
  preferences: Preferences;
  formatter: Formatter;
}

export function createDailyLogInput(context: DailyLogFormContext): DailyLogInput {
  const { storedLog, preferences, formatter } = context;
  return {
    sodiumLevel: storedLog ? getSodiumLevel(storedLog) : null,
    stress: storedLog?.stress ?? null,
    prefilled: storedLog?.prefilled ?? [],
    sodiumUnit: preferences.sodiumUnit,
    amounts: mapValues(getAmountUnits(preferences), (unit, field: AmountField) =>
      formatAmountInput(storedLog?.[field] ?? null, unit, formatter),
    ),
  };
}

export function createDailyLogSchema(context: DailyLogFormContext) {
  const { date, storedLog, preferences, formatter } = context;
  return inputSchema.transform(({ amounts: texts, sodiumUnit, ...fields }, { addIssue }) => {
    const units = getAmountUnits({ ...preferences, sodiumUnit });
    const amounts = mapValues(units, (unit, field: AmountField) => {
      // Unedited text keeps the stored value, so a unit conversion never rounds it.
      const storedAmount = storedLog?.[field] ?? null;
      if (texts[field] === formatAmountInput(storedAmount, unit, formatter)) return storedAmount;
      const { amount, error } = parseAmount(texts[field], field, unit);
      if (error) addIssue({ code: 'custom', path: ['amounts', field], message: error });
      return amount;
    });
    const sodiumLevel = getSodiumLevel({ ...fields, ...amounts });
    const log = { ...fields, ...amounts, sodiumLevel, id: date, date };
    return { log, sodiumUnit } satisfies DailyLogSubmission;
  });
}

/** Remembers the sodium unit. A log without any value is not kept, since it is not a logged day. */
export function saveDailyLog({ diary }: Runtime, { log, sodiumUnit }: DailyLogSubmission): void {
  if (sodiumUnit !== getPreferences(diary).sodiumUnit) updatePreferences(diary, { sodiumUnit });
  if (listMissingFactors(log).length < FACTOR_COUNT) diary.saveRecord('dailyLogs', log);
  else if (diary.getRecord('dailyLogs', log.id)) diary.deleteRecord('dailyLogs', log.id);
}

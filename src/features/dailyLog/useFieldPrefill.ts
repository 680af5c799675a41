import { union, without } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { getAmountUnits } from '~/domain/amountUnits';
import type { PrefillableField } from '~/domain/records/dailyLog';
import { getPrefillAmount, markFieldCleared } from '~/features/health/healthPrefill';
import { useHealthStatus } from '~/features/health/useHealthStatus';
import { useDiarySelector } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';

import type { DailyLogFormContext, DailyLogInput, DailyLogSubmission } from './dailyLogForm';
import { formatAmountInput } from './formatAmount';

export type FieldPrefill = ReturnType<typeof useFieldPrefill>;

/**
 * Fills a field that has no stored value from the health store, also when the import finishes
 * after the form has opened. Once the user focuses or edits the field, it is left alone.
 */
export function useFieldPrefill(
  form: UseFormReturn<DailyLogInput, unknown, DailyLogSubmission>,
  field: PrefillableField,
  { date, storedLog, preferences, formatter }: DailyLogFormContext,
) {
  const { control, getValues, resetField } = form;
  const runtime = useRuntime();
  const status = useHealthStatus();
  const { field: prefilledFields } = useController({ control, name: 'prefilled' });
  const isTouchedRef = useRef(false);

  const hasStoredAmount = (storedLog?.[field] ?? null) !== null;
  const amount = useDiarySelector(() =>
    hasStoredAmount ? null : getPrefillAmount(runtime, { date, field }, status),
  );
  const prefillText = formatAmountInput(amount, getAmountUnits(preferences)[field], formatter);

  useEffect(() => {
    if (prefillText === '' || isTouchedRef.current) return;
    // New default values keep the form pristine, so leaving it asks no question.
    resetField(`amounts.${field}`, { defaultValue: prefillText });
    resetField('prefilled', { defaultValue: union(getValues('prefilled'), [field]) });
  }, [prefillText, field, getValues, resetField]);

  function markTouched(): void {
    isTouchedRef.current = true;
  }

  function markEdited(): void {
    markTouched();
    prefilledFields.onChange(without(getValues('prefilled'), field));
  }

  /** Stops later pre-fills of a field that the user left blank. It throws when the write fails. */
  function saveClearedState({ log }: DailyLogSubmission): void {
    if (isTouchedRef.current && log[field] === null) markFieldCleared(runtime, { date, field });
  }

  return {
    isPrefilled: prefilledFields.value.includes(field),
    markTouched,
    markEdited,
    saveClearedState,
  };
}

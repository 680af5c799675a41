import { clamp } from 'es-toolkit/math';

import { toStoredAmount, type AmountUnit } from '~/domain/amountUnits';
import { MAX_AMOUNTS, type AmountField } from '~/domain/records/dailyLog';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { formatAmount, formatAmountInput } from './formatAmount';
import { parseAmount } from './parseAmount';

type PresetName = 'coffee' | 'tea' | 'cola' | 'glass' | 'bottle';

interface UnitControls {
  step: number;
  /** The value that a step button enters in a blank field. Defaults to stepping from 0. */
  initialAmount?: number;
  presets?: Partial<Record<PresetName, number>>;
}

/** Amounts are in the displayed unit. */
const UNIT_CONTROLS: Partial<Record<AmountUnit, UnitControls>> = {
  hours: { step: 0.5, initialAmount: 7 },
  milligrams: { step: 25, presets: { coffee: 95, tea: 45, cola: 35 } },
  litres: { step: 0.25, presets: { glass: 0.25, bottle: 0.5 } },
  fluidOunces: { step: 4, presets: { glass: 8, bottle: 16 } },
};

export interface AmountInput {
  text: string;
  field: AmountField;
  unit: AmountUnit;
  formatter: Formatter;
}

/** Returns the field's text after adding `displayedDelta`, within the field's range. */
export function addToAmount(input: AmountInput, displayedDelta: number): string {
  const { text, field, unit, formatter } = input;
  const sum = (parseAmount(text, field, unit).amount ?? 0) + toStoredAmount(displayedDelta, unit);
  return formatAmountInput(clamp(sum, 0, MAX_AMOUNTS[field]), unit, formatter);
}

export function stepAmount(input: AmountInput, direction: 1 | -1): string {
  const { step = 1, initialAmount } = UNIT_CONTROLS[input.unit] ?? {};
  const isBlank = input.text.trim() === '';
  return addToAmount(input, isBlank && initialAmount ? initialAmount : direction * step);
}

export function listAmountPresets(unit: AmountUnit, formatter: Formatter) {
  const presets = Object.entries(UNIT_CONTROLS[unit]?.presets ?? {}) as [PresetName, number][];
  return presets.map(([presetName, displayedAmount]) => {
    const name = getText(`dailyLog.presets.${presetName}`);
    const amount = formatAmount(toStoredAmount(displayedAmount, unit), unit, formatter);
    return {
      displayedAmount,
      // Three presets fit one row only without their unit.
      label: getText('dailyLog.preset', {
        name,
        amount: presets.length > 2 ? displayedAmount : amount,
      }),
      accessibilityLabel: getText('dailyLog.presetLabel', { name, amount }),
    };
  });
}

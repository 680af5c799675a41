import { round } from 'es-toolkit/math';

import type { AmountField } from './records/dailyLog';
import type { Preferences } from './records/preferences';

/** `factor` converts the stored unit to the displayed unit. */
export const AMOUNT_UNITS = {
  sodiumGrams: { factor: 1, fractionDigits: 2 },
  sodiumMilligrams: { factor: 1000, fractionDigits: 0 },
  saltGrams: { factor: 2.5, fractionDigits: 2 },
  milligrams: { factor: 1, fractionDigits: 0 },
  drinks: { factor: 1, fractionDigits: 2 },
  hours: { factor: 1, fractionDigits: 2 },
  litres: { factor: 1, fractionDigits: 2 },
  fluidOunces: { factor: 33.814, fractionDigits: 1 },
} as const;

export type AmountUnit = keyof typeof AMOUNT_UNITS;

const STORED_FRACTION_DIGITS = 6;

/** Returns the unit in which the user enters and reads each amount. */
export function getAmountUnits({
  units,
  sodiumUnit,
}: Pick<Preferences, 'units' | 'sodiumUnit'>): Record<AmountField, AmountUnit> {
  return {
    sodiumGrams: sodiumUnit,
    caffeineMg: 'milligrams',
    alcoholDrinks: 'drinks',
    sleepHours: 'hours',
    waterL: units === 'imperial' ? 'fluidOunces' : 'litres',
  };
}

export function toDisplayedAmount(storedAmount: number, unit: AmountUnit): number {
  const { factor, fractionDigits } = AMOUNT_UNITS[unit];
  return round(storedAmount * factor, fractionDigits);
}

export function toStoredAmount(displayedAmount: number, unit: AmountUnit): number {
  return round(displayedAmount / AMOUNT_UNITS[unit].factor, STORED_FRACTION_DIGITS);
}

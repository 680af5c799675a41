import { AMOUNT_UNITS, toDisplayedAmount, type AmountUnit } from '~/domain/amountUnits';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

/** Returns the text of an input field for `storedAmount`: empty when it is null. */
export function formatAmountInput(
  storedAmount: number | null,
  unit: AmountUnit,
  formatter: Formatter,
): string {
  if (storedAmount === null) return '';
  const displayedAmount = toDisplayedAmount(storedAmount, unit);
  return formatter.formatNumber(displayedAmount, AMOUNT_UNITS[unit].fractionDigits);
}

export function getUnitLabel(unit: AmountUnit, count = 0): string {
  return getText(`records.units.${unit}`, { count });
}

/** Formats `storedAmount` with its unit, as in `1.5 L`. */
export function formatAmount(storedAmount: number, unit: AmountUnit, formatter: Formatter): string {
  const unitLabel = getUnitLabel(unit, toDisplayedAmount(storedAmount, unit));
  return `${formatAmountInput(storedAmount, unit, formatter)} ${unitLabel}`;
}

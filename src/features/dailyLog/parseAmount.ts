import {
  AMOUNT_UNITS,
  toDisplayedAmount,
  toStoredAmount,
  type AmountUnit,
} from '~/domain/amountUnits';
import { isAmbiguousDecimal, parseDecimal, parseWholeNumber } from '~/domain/parseDecimal';
import { MAX_AMOUNTS, type AmountField } from '~/domain/records/dailyLog';
import { getText } from '~/i18n/getText';

/** `amount` is in the stored unit, and null for blank or invalid text. */
export interface ParsedAmount {
  amount: number | null;
  error?: string;
}

function describeUnreadableText(text: string, isWholeNumber: boolean): string {
  if (isWholeNumber) return getText('common.validation.unreadableWholeNumber');
  return isAmbiguousDecimal(text)
    ? getText('common.validation.ambiguousNumber')
    : getText('common.validation.unreadableNumber');
}

export function parseAmount(text: string, field: AmountField, unit: AmountUnit): ParsedAmount {
  if (text.trim() === '') return { amount: null };
  const isWholeNumber = AMOUNT_UNITS[unit].fractionDigits === 0;
  const displayedAmount = isWholeNumber ? parseWholeNumber(text) : parseDecimal(text);
  if (displayedAmount === null) {
    return { amount: null, error: describeUnreadableText(text, isWholeNumber) };
  }
  const max = toDisplayedAmount(MAX_AMOUNTS[field], unit);
  if (displayedAmount < 0 || displayedAmount > max) {
    return { amount: null, error: getText('common.validation.outOfRange', { min: 0, max }) };
  }
  return { amount: Math.min(MAX_AMOUNTS[field], toStoredAmount(Math.abs(displayedAmount), unit)) };
}

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/;

/** Returns whether `text` could be either a decimal or a grouped integer, as `1,500` could. */
export function isAmbiguousDecimal(text: string): boolean {
  return THOUSANDS_PATTERN.test(text.trim());
}

/** Parses a number with a comma or a point as separator. Returns null if unreadable or ambiguous. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

/** Parses an integer with optional thousands separators. Returns null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  return GROUPED_INTEGER_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(/[.,\s]/g, ''))
    : null;
}

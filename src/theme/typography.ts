export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Large styles scale less, so that whole words still fit a 320-point screen. */
  maxFontScale: number;
}

function defineVariant(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  maxFontScale: number,
): TextVariantStyle {
  // Inter needs tighter tracking as it grows.
  const letterSpacing = fontSize * (fontSize >= 20 ? -0.024 : -0.012);
  return { fontSize, lineHeight, letterSpacing, weight, maxFontScale };
}

export const TEXT_VARIANTS = {
  timer: defineVariant(88, 100, 'semibold', 1),
  display: defineVariant(48, 56, 'bold', 1.1),
  largeTitle: defineVariant(34, 41, 'bold', 1.2),
  title1: defineVariant(28, 34, 'bold', 1.35),
  attackLabel: defineVariant(24, 30, 'semibold', 1.35),
  title2: defineVariant(22, 28, 'bold', 1.5),
  title3: defineVariant(20, 25, 'semibold', 1.6),
  headline: defineVariant(17, 22, 'semibold', 2),
  body: defineVariant(17, 24, 'regular', 2),
  subhead: defineVariant(15, 20, 'regular', 2),
  footnote: defineVariant(13, 18, 'regular', 2),
  /** For cells of a fixed grid, such as calendar days. */
  gridValue: defineVariant(17, 20, 'medium', 1.2),
  /** For labels in a fixed grid, such as tabs, weekdays and chart axes. */
  gridLabel: defineVariant(13, 16, 'medium', 1.1),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFontStyle(variant: TextVariant, weight = TEXT_VARIANTS[variant].weight) {
  const { fontSize, lineHeight, letterSpacing } = TEXT_VARIANTS[variant];
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

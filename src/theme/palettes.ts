const light = {
  background: '#F4EFE6',
  surface: '#FFFCF6',
  surfaceVariant: '#EEE7DB',
  divider: '#E3DBCC',
  outline: '#837D73',
  onSurface: '#1C2231',
  onSurfaceVariant: '#565B68',
  primary: '#2D4A84',
  primaryContainer: '#E3E8F3',
  primaryFill: '#2D4A84',
  primaryFillVariant: '#223A6B',
  onPrimaryFill: '#FFFCF6',
  brand: '#F1D3A2',
  success: '#35664A',
  successContainer: '#E2EDE1',
  warning: '#7F520E',
  warningContainer: '#F7EAD0',
  error: '#A3352D',

  episode: '#A94F33',
  ringing: '#765496',
  fullness: '#2B7276',
  muffled: '#8C6314',
  pressure: '#396C90',
  /** For comparison bars only, never text. */
  baseline: '#827D75',
  rightEar: '#BE3434',
  leftEar: '#2360BA',

  heatmap0: '#F4EFE6',
  onHeatmap0: '#1C2231',
  heatmap1: '#CE7C5A',
  onHeatmap1: '#1C2231',
  heatmap2: '#A4492D',
  onHeatmap2: '#FFFCF6',
  heatmap3: '#692818',
  onHeatmap3: '#FFFCF6',

  illustrationSky: '#F2E3CB',
  illustrationSun: '#E5AC70',
  onIllustrationSun: '#1C2231',
  illustrationFarHills: '#C3C6D6',
  illustrationNearHills: '#8C9CC1',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  background: '#0D111A',
  surface: '#181E2B',
  surfaceVariant: '#252D3D',
  divider: '#2C3546',
  outline: '#78839A',
  onSurface: '#ECE8E0',
  onSurfaceVariant: '#A9B0BF',
  primary: '#A5BBEC',
  primaryContainer: '#232F4B',
  primaryFill: '#314C85',
  primaryFillVariant: '#263C6C',
  onPrimaryFill: '#F2EFE8',
  brand: '#E3C697',
  success: '#96C6A6',
  successContainer: '#1C3029',
  warning: '#E2BE7C',
  warningContainer: '#352C1C',
  error: '#F09D92',

  episode: '#E5997B',
  ringing: '#BFA3DE',
  fullness: '#7DC0C4',
  muffled: '#D9B66E',
  pressure: '#8DBBDB',
  baseline: '#7C869B',
  rightEar: '#F28B86',
  leftEar: '#86B2F7',

  heatmap0: '#0D111A',
  onHeatmap0: '#ECE8E0',
  heatmap1: '#9D5C45',
  onHeatmap1: '#FFFCF6',
  heatmap2: '#D0876A',
  onHeatmap2: '#0D111A',
  heatmap3: '#F4C0A6',
  onHeatmap3: '#0D111A',

  illustrationSky: '#0D111A',
  illustrationSun: '#E3C697',
  onIllustrationSun: '#1C2231',
  illustrationFarHills: '#252D3D',
  illustrationNearHills: '#37456A',
};

const ATTACK_MUTED = '#C3B298';

/** Dim amber for use during an episode. Every data colour is the same, so nothing glares. */
const attack: Palette = {
  background: '#0A0908',
  surface: '#191512',
  surfaceVariant: '#241E18',
  divider: '#352C23',
  outline: '#7E6D57',
  onSurface: '#D8C7AB',
  onSurfaceVariant: ATTACK_MUTED,
  primary: '#DDBB86',
  primaryContainer: '#32261A',
  primaryFill: '#3A2B19',
  primaryFillVariant: '#2A2015',
  onPrimaryFill: '#E2C89E',
  brand: ATTACK_MUTED,
  success: ATTACK_MUTED,
  successContainer: '#241E18',
  warning: '#DDBB86',
  warningContainer: '#32261A',
  error: '#DDBB86',

  episode: ATTACK_MUTED,
  ringing: ATTACK_MUTED,
  fullness: ATTACK_MUTED,
  muffled: ATTACK_MUTED,
  pressure: ATTACK_MUTED,
  baseline: '#7E6D57',
  rightEar: ATTACK_MUTED,
  leftEar: ATTACK_MUTED,

  heatmap0: '#0A0908',
  onHeatmap0: '#D8C7AB',
  heatmap1: '#AD9A7C',
  onHeatmap1: '#0A0908',
  heatmap2: '#C3B298',
  onHeatmap2: '#0A0908',
  heatmap3: '#DDBB86',
  onHeatmap3: '#0A0908',

  illustrationSky: '#0A0908',
  illustrationSun: ATTACK_MUTED,
  onIllustrationSun: '#0A0908',
  illustrationFarHills: '#191512',
  illustrationNearHills: '#241E18',
};

export const PALETTES = { light, dark, attack };

export type PaletteName = keyof typeof PALETTES;

/** Returns `hexColor` (`#RRGGBB`) with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

import { PALETTES, type ColorRole, type PaletteName } from '~/theme/palettes';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(paletteName: PaletteName, first: ColorRole, second: ColorRole) {
  const luminances = [first, second].map((role) => computeLuminance(PALETTES[paletteName][role]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const SURFACES: ColorRole[] = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS = [
  ...pairRoles(
    ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error'],
    SURFACES,
  ),
  ...pairRoles(['onSurface', 'onSurfaceVariant', 'primary'], ['primaryContainer']),
  ...pairRoles(['onSurface', 'success'], ['successContainer']),
  ...pairRoles(['onSurface', 'warning'], ['warningContainer']),
  ...pairRoles(['onPrimaryFill'], ['primaryFill', 'primaryFillVariant']),
  ...pairRoles(
    ['episode', 'ringing', 'fullness', 'muffled', 'pressure', 'leftEar', 'rightEar'],
    ['surface'],
  ),
  ...pairRoles(['onIllustrationSun'], ['illustrationSun']),
  ...([0, 1, 2, 3] as const).map((level) => [`onHeatmap${level}`, `heatmap${level}`] as const),
];

const MARK_PAIRS = [
  ...pairRoles(['outline'], SURFACES),
  ...pairRoles(['baseline', 'heatmap1', 'heatmap2', 'heatmap3'], ['surface']),
];

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['attack', 7],
] as const)('the %s palette', (paletteName, minTextContrast) => {
  it.each(TEXT_PAIRS)(
    `has text contrast ${minTextContrast} for %s on %s`,
    (foreground, background) => {
      expect(computeContrast(paletteName, foreground, background)).toBeGreaterThanOrEqual(
        minTextContrast,
      );
    },
  );

  it.each(MARK_PAIRS)('has mark contrast 3 for %s on %s', (foreground, background) => {
    expect(computeContrast(paletteName, foreground, background)).toBeGreaterThanOrEqual(3);
  });
});

import type { Point } from './axes';

export type SymbolShape = 'circle' | 'cross' | 'triangle' | 'diamond' | 'tick' | 'dash';

/** Each path starts at the centre of the symbol, and uses relative commands. */
const SYMBOL_PATHS: Record<SymbolShape, (radius: number) => string> = {
  circle: (r) => `m${-r},0a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`,
  cross: (r) => `m${-r},${-r}l${2 * r},${2 * r}m0,${-2 * r}l${-2 * r},${2 * r}`,
  triangle: (r) => `m0,${-r}l${r},${2 * r}h${-2 * r}z`,
  diamond: (r) => `m0,${-r}l${r},${r}l${-r},${r}l${-r},${-r}z`,
  tick: (r) => `m0,${-r}v${2 * r}`,
  dash: (r) => `m${-r},0h${2 * r}`,
};

/** Returns one SVG path with a symbol at each of `points`. */
export function buildSymbolPath(shape: SymbolShape, points: readonly Point[], radius: number) {
  const symbolPath = SYMBOL_PATHS[shape](radius);
  return points.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}${symbolPath}`).join('');
}

import { scaleLinear, scaleLog } from 'd3-scale';
import { line } from 'd3-shape';
import { range as createSequence } from 'es-toolkit/math';

import {
  FREQUENCIES_HZ,
  MAX_THRESHOLD_DB,
  MIN_THRESHOLD_DB,
  type FrequencyHz,
  type HearingTest,
  type TestedEar,
} from '~/domain/records/hearingTest';

import type { AxisLabel, PlotArea, Point, ValueTick } from './axes';
import { buildSymbolPath, type SymbolShape } from './symbols';

/** The clinical convention. */
export const EAR_SHAPES: Record<TestedEar, SymbolShape> = { left: 'cross', right: 'circle' };

const TYPICAL_HEARING_MAX_DB = 20;
const TICK_STEP_DB = 20;
const SYMBOL_RADIUS = 5;
const ARROW_LENGTH = 8;
const ARROWHEAD_LENGTH = 5;

/** Half an octave beyond 250 Hz and 8000 Hz. */
const FREQUENCY_DOMAIN_HZ = [250 / Math.SQRT2, 8000 * Math.SQRT2];

export function getFrequencyX(frequencyHz: FrequencyHz, area: PlotArea): number {
  return scaleLog(FREQUENCY_DOMAIN_HZ, [area.left, area.right])(Number(frequencyHz));
}

/** Hearing level increases downward. */
function getThresholdY(thresholdDb: number, area: PlotArea): number {
  return scaleLinear([MIN_THRESHOLD_DB, MAX_THRESHOLD_DB], [area.top, area.bottom])(thresholdDb);
}

/** Returns the octave labels, the level ticks and the lower edge of the typical range. */
export function buildAudiogramAxes(area: PlotArea) {
  const octaves = FREQUENCIES_HZ.filter((frequencyHz) => frequencyHz !== '3000');
  return {
    frequencyLabels: octaves.map((frequencyHz): AxisLabel => ({
      text: frequencyHz.replace(/000$/, 'k'),
      x: getFrequencyX(frequencyHz, area),
      anchor: 'middle',
    })),
    ticks: createSequence(0, MAX_THRESHOLD_DB + 1, TICK_STEP_DB).map((value): ValueTick => ({
      value,
      y: getThresholdY(value, area),
    })),
    typicalRangeBottom: getThresholdY(TYPICAL_HEARING_MAX_DB, area),
  };
}

/** The arrow points down and left for the right ear, and down and right for the left ear. */
function buildNoResponseArrow({ x, y }: Point, ear: TestedEar): string {
  const direction = ear === 'left' ? 1 : -1;
  const offset = SYMBOL_RADIUS * Math.SQRT1_2;
  return [
    `M${x + direction * offset},${y + offset}l${direction * ARROW_LENGTH},${ARROW_LENGTH}`,
    `m0,${-ARROWHEAD_LENGTH}v${ARROWHEAD_LENGTH}h${-direction * ARROWHEAD_LENGTH}`,
  ].join('');
}

/**
 * Returns the paths of one ear, all to be stroked. The line passes over an untested frequency and
 * breaks at `noResponse`, whose symbol sits at the bottom with an arrow 12 points below `area`.
 */
export function buildAudiogramTrace(
  { ear, thresholds }: Pick<HearingTest, 'ear' | 'thresholds'>,
  area: PlotArea,
) {
  const points = FREQUENCIES_HZ.flatMap((frequencyHz) => {
    const threshold = thresholds[frequencyHz];
    if (threshold === undefined) return [];
    const hasResponse = threshold !== 'noResponse';
    const y = hasResponse ? getThresholdY(threshold, area) : area.bottom;
    return { x: getFrequencyX(frequencyHz, area), y, hasResponse };
  });
  const buildLine = line<(typeof points)[number]>()
    .defined(({ hasResponse }) => hasResponse)
    .x(({ x }) => x)
    .y(({ y }) => y);
  return {
    linePath: buildLine(points) ?? '',
    symbolPath: buildSymbolPath(EAR_SHAPES[ear], points, SYMBOL_RADIUS),
    arrowPath: points
      .filter(({ hasResponse }) => !hasResponse)
      .map((point) => buildNoResponseArrow(point, ear))
      .join(''),
  };
}

import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Svg from 'react-native-svg';

import type { ColorRole } from '~/theme/palettes';

import { buildLinePaths, fitDomain } from './geometry/timeSeriesGeometry';
import { SeriesLine } from './SeriesLine';

const WIDTH = 116;
const HEIGHT = 56;

/** Keeps the final dot inside the canvas. */
const INSET = 6;

interface Props {
  /** In ascending order of `time`, which can have any unit. A null value is a gap. */
  samples: readonly { time: number; value: number | null }[];
  color: ColorRole;
  /** The least that the height spans, so that noise is not magnified. */
  minSpan?: number;
}

/** Decorative: the text beside it must state the value and its trend. */
export function Sparkline({ samples, color, minSpan = 2 }: Props) {
  const [firstTime = 0, lastTime = 0] = extent(samples, ({ time }) => time);
  const values = samples.map(({ value }) => value);
  const getX = scaleLinear([firstTime, lastTime], [INSET, WIDTH - INSET]);
  const getY = scaleLinear(fitDomain(values, minSpan), [HEIGHT - 2 * INSET, INSET]);
  const points = samples.map(({ time, value }) => ({
    x: getX(time),
    y: value === null ? null : getY(value),
  }));
  const dots = points.flatMap(({ x, y }) => (y === null ? [] : { x, y })).slice(-1);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <SeriesLine geometry={{ ...buildLinePaths(points, HEIGHT), dots }} color={color} />
    </Svg>
  );
}

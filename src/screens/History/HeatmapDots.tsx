import { range } from 'es-toolkit/math';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';

export type HeatmapLevel = 0 | 1 | 2 | 3;

const DOT_RADIUS = 2.5;
const DOT_PITCH = 7;

export function getHeatmapLevel(episodeCount: number): HeatmapLevel {
  return Math.min(episodeCount, 3) as HeatmapLevel;
}

/** Repeats the level as dots, so that colour is not the only signal. */
export function HeatmapDots({ level }: { level: HeatmapLevel }) {
  const color = usePalette()[`onHeatmap${level}`];
  return (
    <Svg width={level * DOT_PITCH} height={2 * DOT_RADIUS}>
      {range(level).map((index) => (
        <Circle
          key={index}
          cx={(index + 0.5) * DOT_PITCH}
          cy={DOT_RADIUS}
          r={DOT_RADIUS}
          fill={color}
        />
      ))}
    </Svg>
  );
}

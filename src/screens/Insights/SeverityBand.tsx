import { Line, Rect } from 'react-native-svg';

import { ChartText } from '~/components/charts/ChartText';
import { useFormatter } from '~/hooks/useFormatter';
import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

const MIN_LABELLED_WIDTH = 24;

/** Below this mean, the band is too low to hold its label. */
const MIN_LABELLED_MEAN = 2;

interface Props {
  /** The mean severity. */
  value: number;
  x: number;
  y: number;
  width: number;
  bottom: number;
}

/** The SVG elements of one period's mean severity, centred on `x`. */
export function SeverityBand({ value, x, y, width, bottom }: Props) {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const left = x - width / 2;
  return (
    <>
      <Rect
        x={left}
        y={y}
        width={width}
        height={bottom - y}
        fill={palette.episode}
        opacity={0.13}
      />
      <Line x1={left} x2={left + width} y1={y} y2={y} stroke={palette.heatmap3} strokeWidth={2.5} />
      {width >= MIN_LABELLED_WIDTH && value >= MIN_LABELLED_MEAN && (
        <ChartText
          text={formatNumber(value)}
          x={x}
          y={bottom - SPACING.sm}
          color="onSurface"
          weight="bold"
        />
      )}
    </>
  );
}

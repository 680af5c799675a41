import { Text } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';
import { getFontStyle, type FontWeight } from '~/theme/typography';

import type { AxisLabel } from './geometry/axes';

/** The distance from the middle of a digit to its baseline, as a share of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

interface Props extends Omit<AxisLabel, 'anchor'> {
  /** The vertical centre. */
  y: number;
  anchor?: AxisLabel['anchor'];
  color?: ColorRole;
  weight?: FontWeight;
}

export function ChartText(props: Props) {
  const { text, x, y, anchor = 'middle', color = 'onSurfaceVariant', weight = 'regular' } = props;
  const { fontFamily, fontSize } = getFontStyle('gridLabel', weight);
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_RATIO}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={usePalette()[color]}
    >
      {text}
    </Text>
  );
}

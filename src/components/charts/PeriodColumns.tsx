import { Path, Rect } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';

import type { HorizontalSpan } from './geometry/axes';

const MAX_DIVIDED_COLUMN_COUNT = 13;

interface Props {
  spans: readonly HorizontalSpan[];
  inspectedSpan: HorizontalSpan | undefined;
  top: number;
  bottom: number;
}

/** Divides a bar chart into its periods, so that each marker is read with its own bar. */
export function PeriodColumns({ spans, inspectedSpan, top, bottom }: Props) {
  const palette = usePalette();
  const dividers = spans.slice(1).map(({ left }) => `M${left},${top}V${bottom}`);
  return (
    <>
      {inspectedSpan && (
        <Rect
          x={inspectedSpan.left}
          y={top}
          width={inspectedSpan.right - inspectedSpan.left}
          height={bottom - top}
          fill={palette.outline}
          opacity={0.3}
        />
      )}
      {spans.length <= MAX_DIVIDED_COLUMN_COUNT && (
        <Path d={dividers.join('')} stroke={palette.divider} />
      )}
    </>
  );
}

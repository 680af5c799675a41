import { G, Path } from 'react-native-svg';

import { buildAudiogramTrace } from '~/components/charts/geometry/audiogramGeometry';
import type { PlotArea } from '~/components/charts/geometry/axes';
import type { HearingTest } from '~/domain/records/hearingTest';
import { usePalette } from '~/theme/appTheme';

interface Props {
  test: HearingTest;
  area: PlotArea;
  /** Draws an overlaid earlier test: grey and dashed. */
  isEarlier?: boolean;
}

export function AudiogramTrace({ test, area, isEarlier }: Props) {
  const palette = usePalette();
  const { linePath, symbolPath, arrowPath } = buildAudiogramTrace(test, area);
  return (
    <G
      fill="none"
      stroke={isEarlier ? palette.baseline : palette[`${test.ear}Ear`]}
      strokeWidth={isEarlier ? 1.25 : 2}
      strokeLinecap="round"
    >
      <Path d={linePath} strokeDasharray={isEarlier ? [3, 4] : undefined} />
      <Path d={symbolPath} fill={palette.surface} />
      <Path d={arrowPath} />
    </G>
  );
}

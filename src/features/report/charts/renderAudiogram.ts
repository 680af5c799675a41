import {
  buildAudiogramAxes,
  buildAudiogramTrace,
} from '~/components/charts/geometry/audiogramGeometry';
import type { HearingTest } from '~/domain/records/hearingTest';

import type { Markup } from '../markup';
import { renderLabel, renderPath, renderSvg, renderValueAxis } from './svg';

const SIZE = { width: 250, height: 182 };
const AREA = { left: 24, top: 14, right: SIZE.width - 1, bottom: SIZE.height - 13 };
const FREQUENCY_LABEL_Y = 9;

/** The symbols and the left ear's dashed line tell the ears apart without colour. */
export function renderAudiogram(tests: readonly HearingTest[]): Markup {
  const { left, top, right, bottom } = AREA;
  const { frequencyLabels, ticks, typicalRangeBottom } = buildAudiogramAxes(AREA);
  return renderSvg(SIZE, [
    renderPath('band', `M${left},${top}H${right}V${typicalRangeBottom}H${left}z`),
    renderValueAxis(ticks, AREA),
    frequencyLabels.map((label) => [
      renderPath('grid', `M${label.x},${top}V${bottom}`),
      renderLabel(label, FREQUENCY_LABEL_Y),
    ]),
    renderPath('axis', `M${left},${top}H${right}V${bottom}H${left}z`),
    tests.map((test) => {
      const { linePath, symbolPath, arrowPath } = buildAudiogramTrace(test, AREA);
      return [
        renderPath(test.ear === 'left' ? 'line dashed' : 'line', linePath),
        renderPath('line', symbolPath + arrowPath),
      ];
    }),
  ]);
}

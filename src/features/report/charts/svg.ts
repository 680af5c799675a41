import type { AxisLabel, PlotArea, ValueTick } from '~/components/charts/geometry/axes';

import { html, type Content, type Markup } from '../markup';

const TICK_LABEL_GAP = 6;
const TICK_LABEL_BASELINE_OFFSET = 3;

interface Size {
  width: number;
  height: number;
}

/** The chart scales to its container. `size` is close to its printed size in CSS pixels. */
export function renderSvg({ width, height }: Size, content: Content): Markup {
  return html`<svg viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function renderPath(className: string, path: string): Markup {
  return html`<path class="${className}" d="${path}" />`;
}

export function renderLabel({ text, x, anchor }: AxisLabel, y: number, className = ''): Markup {
  return html`<text class="${className}" x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

export function renderBaseline({ left, right, bottom }: PlotArea): Markup {
  return renderPath('axis', `M${left},${bottom}H${right}`);
}

export function renderValueAxis(ticks: readonly ValueTick[], { left, right }: PlotArea): Content {
  return ticks.map(({ value, y }) => [
    renderPath('grid', `M${left},${y}H${right}`),
    renderLabel(
      { text: String(value), x: left - TICK_LABEL_GAP, anchor: 'end' },
      y + TICK_LABEL_BASELINE_OFFSET,
    ),
  ]);
}

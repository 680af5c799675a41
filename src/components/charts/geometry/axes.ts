import { nice } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import {
  addCalendarDays,
  countDays,
  listDates,
  toDayIndex,
  type CalendarDate,
  type DateRange,
} from '~/domain/calendarDate';
import { listPeriods } from '~/domain/periods';
import type { Formatter } from '~/i18n/createFormatter';

import { classifyRangeLength } from './rangeLength';

/** The edges of the plotted region, in SVG coordinates. Axis labels lie outside it. */
export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface HorizontalSpan {
  left: number;
  right: number;
  x: number;
}

export interface ValueTick {
  value: number;
  y: number;
}

export interface AxisLabel {
  text: string;
  x: number;
  anchor: 'start' | 'middle' | 'end';
}

export type ValueDomain = readonly [min: number, max: number];

const MIN_LABEL_WIDTH = 44;
const VALUE_INTERVAL_COUNT = 3;

/** Gives each day of `range` an equal width. */
export function createDateScale(range: DateRange, area: PlotArea) {
  const scale = scaleLinear(
    [toDayIndex(range.from), toDayIndex(range.to) + 1],
    [area.left, area.right],
  );
  return {
    /** Returns the centre of the day. */
    getX: (date: CalendarDate) => scale(toDayIndex(date) + 0.5),
    getSpan(period: DateRange): HorizontalSpan {
      const left = scale(toDayIndex(period.from));
      const right = scale(toDayIndex(period.to) + 1);
      return { left, right, x: (left + right) / 2 };
    },
  };
}

/** Extends `domain` to round values. */
export function roundDomain([min, max]: ValueDomain): ValueDomain {
  return nice(min, max, VALUE_INTERVAL_COUNT);
}

/** Returns three to five ticks. They include both ends of a domain from `roundDomain`. */
export function createValueScale(domain: ValueDomain, area: PlotArea) {
  const getY = scaleLinear(domain, [area.bottom, area.top]);
  const ticks = getY
    .ticks(VALUE_INTERVAL_COUNT)
    .map((value): ValueTick => ({ value, y: getY(value) }));
  return { getY, ticks };
}

/** Labels the months or years of `range`. It skips some, evenly, when all would not fit. */
export function buildPeriodLabels(
  range: DateRange,
  area: PlotArea,
  { formatDate }: Formatter,
): AxisLabel[] {
  const { getSpan } = createDateScale(range, area);
  const unit = classifyRangeLength(range) === 'multiYear' ? 'year' : 'month';
  const periods = listPeriods(range, unit);
  const step = Math.ceil((periods.length * MIN_LABEL_WIDTH) / (area.right - area.left));
  return (
    periods
      .filter((_, index) => (periods.length - 1 - index) % step === 0)
      .map((period): AxisLabel => ({
        text: unit === 'month' ? formatDate(period.from, 'monthShort') : period.from.slice(0, 4),
        x: getSpan(period).x,
        anchor: 'middle',
      }))
      // The first period can be too short to hold its label inside the plot.
      .filter(({ x }) => x - area.left >= MIN_LABEL_WIDTH / 4)
  );
}

/** Labels weekdays, dates, months or years, whichever suits the length of `range`. */
export function buildDateLabels(
  range: DateRange,
  area: PlotArea,
  formatter: Formatter,
): AxisLabel[] {
  const rangeLength = classifyRangeLength(range);
  if (rangeLength === 'year' || rangeLength === 'multiYear')
    return buildPeriodLabels(range, area, formatter);
  const { getX } = createDateScale(range, area);
  if (rangeLength === 'week') {
    return listDates(range).map((date) => ({
      text: formatter.formatDate(date, 'weekdayShort'),
      x: getX(date),
      anchor: 'middle',
    }));
  }
  const middleDate = addCalendarDays(range.from, Math.floor(countDays(range) / 2));
  return [
    { text: formatter.formatDate(range.from), x: area.left, anchor: 'start' },
    { text: formatter.formatDate(middleDate), x: getX(middleDate), anchor: 'middle' },
    { text: formatter.formatDate(range.to), x: area.right, anchor: 'end' },
  ];
}

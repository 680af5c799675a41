import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import { getText } from '~/i18n/getText';

import type { LegendItem } from './ChartLegend';
import { getSeriesUnit } from './geometry/timeSeriesGeometry';

/** Dates of one kind of event, shown under a plot and named in its legend. */
export interface MarkerSet extends LegendItem {
  dates: readonly CalendarDate[];
}

export function buildHearingTestMarkers(dates: readonly CalendarDate[]): MarkerSet {
  return { dates, label: getText('hearing.test'), shape: 'diamond', color: 'onSurface' };
}

export function buildTreatmentMarkers(dates: readonly CalendarDate[]): MarkerSet {
  return { dates, label: getText('treatments.treatment'), shape: 'circle', color: 'primary' };
}

/** Uses thin ticks in a range so long that triangles would merge. */
export function buildEpisodeMarkers(dates: readonly CalendarDate[], range: DateRange): MarkerSet {
  const markers = { dates, label: getText('charts.episodeDay'), color: 'episode' } as const;
  return getSeriesUnit(range) === 'day'
    ? { ...markers, shape: 'triangle' }
    : { ...markers, shape: 'tick', strokeWidth: 1 };
}

export function omitEmptyMarkers(markerSets: readonly MarkerSet[]): MarkerSet[] {
  return markerSets.filter(({ dates }) => dates.length > 0);
}

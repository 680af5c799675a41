import { getSeriesUnit } from '~/components/charts/geometry/timeSeriesGeometry';
import { EAR_SYMPTOMS } from '~/domain/records/earCheck';
import { buildEarTrendsChart, type EarTrendsChart } from '~/features/insights/buildEarTrendsChart';
import { getText, joinParts } from '~/i18n/getText';

import { renderEarTrendChart } from '../charts/renderEarTrendChart';
import { arrangeInColumns, renderSection } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

/** Returns one chart for each symptom of one ear. */
function renderEar(chart: EarTrendsChart, data: ReportData): Markup[] {
  return chart.rows.map(({ symptom, series }, index) => {
    const mean = chart.headline.metrics[index]?.value;
    const detail = joinParts(chart.earName, !!mean && getText('report.earTrends.mean', { mean }));
    return html`<h3>${getText(`records.symptoms.${symptom}`)}<small>${detail}</small></h3>
      ${renderEarTrendChart(series, chart.episodeDates, data)}`;
  });
}

export function renderEarTrends(data: ReportData): Markup {
  const defaultChart = buildEarTrendsChart(data, null, data);
  const charts = (defaultChart?.earOptions ?? []).flatMap((ear) => {
    const chart = ear === defaultChart?.ear ? defaultChart : buildEarTrendsChart(data, ear, data);
    return chart ? renderEar(chart, data) : [];
  });
  return renderSection({
    title: getText('report.earTrends.title'),
    caption: getText('report.earTrends.caption', {
      unit: getText(`report.earTrends.units.${getSeriesUnit(data.range)}`),
    }),
    blocks: arrangeInColumns(charts, EAR_SYMPTOMS.length),
  });
}

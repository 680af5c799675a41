import { getSeriesUnit } from '~/components/charts/geometry/timeSeriesGeometry';
import { filterChecksByEar, listDailyEarRatings } from '~/domain/earRatings';
import { listEpisodeDates } from '~/domain/episodeStatistics';
import { computeMeanValue } from '~/domain/periods';
import { EARS, type Ear } from '~/domain/records/commonFields';
import { EAR_SYMPTOMS, type EarCheck } from '~/domain/records/earCheck';
import { getText, joinParts } from '~/i18n/getText';

import { renderEarTrendChart } from '../charts/renderEarTrendChart';
import { arrangeInColumns, renderSection } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

/** Checks of both ears get their own charts only when no check names one side. */
function listChartedEars(earChecks: readonly EarCheck[]): Ear[] {
  const ears = EARS.filter((ear) => earChecks.some((check) => check.ear === ear));
  const hasOneSide = ears.includes('left') || ears.includes('right');
  return ears.filter((ear) => ear !== 'both' || !hasOneSide);
}

export function renderEarTrends(data: ReportData): Markup {
  const { earChecks, episodes, range, currentDate, formatter } = data;
  const episodeDates = listEpisodeDates(episodes, range, currentDate);
  const charts = listChartedEars(earChecks).flatMap((ear) => {
    const ratings = listDailyEarRatings(filterChecksByEar(earChecks, ear), range);
    return EAR_SYMPTOMS.map((symptom) => {
      const mean = computeMeanValue(ratings[symptom]);
      const detail = joinParts(
        getText(`records.earNames.${ear}`),
        mean !== null && getText('report.earTrends.mean', { mean: formatter.formatNumber(mean) }),
      );
      return html`<h3>${getText(`records.symptoms.${symptom}`)}<small>${detail}</small></h3>
        ${renderEarTrendChart(ratings[symptom], episodeDates, data)}`;
    });
  });
  return renderSection({
    title: getText('report.earTrends.title'),
    caption: getText('report.earTrends.caption', {
      unit: getText(`report.earTrends.units.${getSeriesUnit(range)}`),
    }),
    blocks: arrangeInColumns(charts, EAR_SYMPTOMS.length),
  });
}

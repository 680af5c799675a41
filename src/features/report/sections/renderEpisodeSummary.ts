import { countSymptoms } from '~/domain/episodeStatistics';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import { getText } from '~/i18n/getText';

import { renderMonthChart } from '../charts/renderMonthChart';
import { renderSeverityChart } from '../charts/renderSeverityChart';
import {
  arrangeInColumns,
  renderMeter,
  renderRow,
  renderSection,
  renderTable,
  splitInHalf,
} from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { DURATION_BANDS, summarizeEpisodes } from '../summarizeEpisodes';

function renderDurationTable({ episodes }: ReportData): Markup {
  const { countByBand } = summarizeEpisodes(episodes);
  const bands = countByBand.ongoing ? ([...DURATION_BANDS, 'ongoing'] as const) : DURATION_BANDS;
  return renderTable(
    'text',
    [{ title: getText('report.columns.duration') }, { title: getText('report.columns.episodes') }],
    bands.map((band) => {
      const count = countByBand[band] ?? 0;
      const label = getText(`report.durationBands.${band}`);
      return renderRow([label, renderMeter(count / episodes.length, count)]);
    }),
  );
}

export function renderEpisodeSummary(data: ReportData): Markup {
  const title = getText('report.summary.title');
  if (data.episodes.length === 0) {
    return renderSection({ title, blocks: [], emptyText: getText('report.summary.empty') });
  }
  const frequencyBlock = html`<div class="columns uneven">
    <div>
      <h3>${getText('report.summary.months')}</h3>
      ${renderMonthChart(data)}
    </div>
    <div>
      <h3>${getText('report.summary.durations')}</h3>
      <p class="caption">${getText('report.summary.durationsCaption')}</p>
      ${renderDurationTable(data)}
    </div>
  </div>`;
  const severityBlock = html`<h3>${getText('report.summary.severity')}</h3>
    ${renderSeverityChart(data)}`;
  const hasRating = data.episodes.some(({ severity }) => severity !== null);
  return renderSection({
    title,
    blocks: hasRating ? [frequencyBlock, severityBlock] : [frequencyBlock],
  });
}

export function renderSymptomFrequencies({ episodes }: ReportData): Markup {
  const rows = countSymptoms(episodes).map(({ symptom, count }) => {
    const fraction = count / episodes.length;
    return renderRow([
      getSymptomLabel(symptom),
      renderMeter(fraction, count),
      getText('exporting.percent', { percent: Math.round(100 * fraction) }),
    ]);
  });
  const columns = [
    { title: getText('report.columns.symptom'), width: 40 },
    { title: getText('report.columns.episodes') },
    { title: getText('report.columns.share'), width: 15 },
  ];
  const tables = splitInHalf(rows).map((tableRows) => renderTable('shares', columns, tableRows));
  return renderSection({
    title: getText('exporting.symptomFrequencies'),
    blocks: arrangeInColumns(tables, 2),
  });
}

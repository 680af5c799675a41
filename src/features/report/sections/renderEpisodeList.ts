import { getEpisodeDurationMs } from '~/domain/episodes';
import { getStartDate } from '~/domain/episodeStatistics';
import { getInstantTime } from '~/domain/instant';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import type { BatchRunner } from '~/features/export/tasks/batchRunner';
import { formatDuration } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';

import { renderRow, renderSection, renderTable } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { createDayFormatter, splitByMonth } from './monthlyTables';

export async function renderEpisodeList(
  { episodes, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const formatDay = createDayFormatter(formatter);
  const rows = await runner.mapItems(episodes, (episode) => {
    const { startAt, severity, ear, symptoms, notes } = episode;
    const date = getStartDate(episode);
    const durationMs = getEpisodeDurationMs(episode);
    const row = renderRow([
      formatDay(date),
      formatter.formatTime(getInstantTime(startAt)),
      durationMs === null ? getText('report.durationBands.ongoing') : formatDuration(durationMs),
      severity,
      ear !== 'unknown' && getText(`records.ears.${ear}`),
      [symptoms.map(getSymptomLabel).join(', '), !!notes && html`<p class="notes">${notes}</p>`],
    ]);
    return { date, row };
  });
  const columns = [
    { title: getText('report.columns.start'), width: 10 },
    { title: getText('report.columns.duration'), width: 13 },
    { title: getText('report.columns.severity'), width: 9 },
    { title: getText('report.columns.ear'), width: 7 },
    { title: getText('report.columns.symptomsAndNotes') },
  ];
  return renderSection({
    title: getText('exporting.recordTypes.episodes'),
    blocks: splitByMonth(rows).map((table) => {
      const monthColumn = { title: formatter.formatDate(table.month, 'month'), width: 15 };
      return renderTable('text', [monthColumn, ...columns], table.rows);
    }),
  });
}

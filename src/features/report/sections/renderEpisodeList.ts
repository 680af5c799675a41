import { groups } from 'd3-array';

import { getCalendarMonth, getWeekday } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { getStartDate } from '~/domain/episodeStatistics';
import { getInstantTime } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import type { Formatter } from '~/i18n/createFormatter';
import { formatDuration } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';
import type { BatchRunner } from '~/state/batchRunner';

import { renderRow, renderSection, renderTable } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

function renderEpisodeRow(episode: Episode, formatter: Formatter): Markup {
  const { startAt, severity, ear, symptoms, notes } = episode;
  const date = getStartDate(episode);
  const durationMs = getEpisodeDurationMs(episode);
  return renderRow([
    `${formatter.formatWeekday(getWeekday(date), 'weekdayShort')} ${Number(date.slice(8))}`,
    formatter.formatTime(getInstantTime(startAt)),
    durationMs === null ? getText('report.durationBands.ongoing') : formatDuration(durationMs),
    severity,
    ear !== 'unknown' && getText(`records.ears.${ear}`),
    [symptoms.map(getSymptomLabel).join(', '), html`<p class="notes">${notes}</p>`],
  ]);
}

/** Each month is a table of its own, because WebKit does not repeat a header after a page break. */
export async function renderEpisodeList(
  { episodes, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const rows = await runner.mapItems(episodes, (episode) => ({
    month: getCalendarMonth(getStartDate(episode)),
    row: renderEpisodeRow(episode, formatter),
  }));
  const columns = [
    { title: getText('report.columns.start'), width: 10 },
    { title: getText('report.columns.duration'), width: 13 },
    { title: getText('report.columns.severity'), width: 9 },
    { title: getText('report.columns.ear'), width: 7 },
    { title: getText('report.columns.symptomsAndNotes') },
  ];
  return renderSection({
    title: getText('exporting.recordTypes.episodes'),
    blocks: groups(rows, ({ month }) => month).map(([month, monthRows]) =>
      renderTable(
        'text',
        [{ title: formatter.formatDate(month, 'month'), width: 15 }, ...columns],
        monthRows.map(({ row }) => row),
      ),
    ),
  });
}

import { isDateInRange } from '~/domain/calendarDate';
import { listHearingVisits } from '~/domain/hearing';
import {
  applyNotesChoice,
  loadExportRecords,
  type ExportRequest,
} from '~/features/export/exportRecords';
import { loadTriggerAnalysis } from '~/features/export/loadTriggerAnalysis';
import type { ExportDocument } from '~/features/export/shareDocument';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import {
  createBatchRunner,
  scaleProgress,
  yieldToEventLoop,
  type TaskOptions,
} from '~/state/batchRunner';
import type { Runtime } from '~/state/runtime';

import { formatPeriod } from './layout';
import { html, type Markup } from './markup';
import { getPageLayout } from './pageLayout';
import type { ReportData } from './ReportData';
import { renderStyles } from './reportStyles';
import { renderMedications, renderTreatments } from './sections/renderCare';
import { renderEarTrends } from './sections/renderEarTrends';
import { renderEpisodeList } from './sections/renderEpisodeList';
import { renderEpisodeSummary, renderSymptomFrequencies } from './sections/renderEpisodeSummary';
import { renderHeader } from './sections/renderHeader';
import { renderHearingTests } from './sections/renderHearing';
import { renderDailyLogs, renderEarChecks } from './sections/renderLogs';
import { renderTriggers } from './sections/renderTriggers';

const SECTION_RENDERERS = [
  renderHeader,
  renderEpisodeSummary,
  renderMedications,
  renderTreatments,
  renderSymptomFrequencies,
  renderTriggers,
  renderHearingTests,
  renderEarTrends,
  renderEpisodeList,
  renderDailyLogs,
  renderEarChecks,
];

async function loadReportData(
  runtime: Runtime,
  request: ExportRequest,
  formatter: Formatter,
  options: TaskOptions,
): Promise<ReportData> {
  const { diary, services } = runtime;
  const { range } = request;
  const records = await loadExportRecords(runtime, request, scaleProgress(options, 0, 0.6));
  const analysis = await loadTriggerAnalysis(runtime, range.to, scaleProgress(options, 0.6, 1));
  // A visit's change refers to the previous test, which can precede the range.
  const allVisits = listHearingVisits(applyNotesChoice(diary.listRecords('hearingTests'), request));
  return {
    ...records,
    range,
    currentDate: getCurrentDate(services.clock),
    formatter,
    hearingVisits: allVisits.filter(({ date }) => isDateInRange(date, range)),
    medications: diary.listRecords('medications'),
    triggerAnalysis: analysis,
  };
}

async function renderSections(data: ReportData, options: TaskOptions): Promise<Markup[]> {
  const rowCount = data.episodes.length + data.dailyLogs.length + data.earChecks.length;
  const runner = createBatchRunner(rowCount, options);
  const sections: Markup[] = [];
  for (const renderSection of SECTION_RENDERERS) {
    await yieldToEventLoop(options);
    sections.push(await renderSection(data, runner));
  }
  return sections;
}

/** Builds the clinician's report as self-contained HTML, for printing to a PDF. */
export async function buildReport(
  runtime: Runtime,
  request: ExportRequest,
  formatter: Formatter,
  options: TaskOptions = {},
) {
  const data = await loadReportData(runtime, request, formatter, scaleProgress(options, 0, 0.7));
  const sections = await renderSections(data, scaleProgress(options, 0.7, 1));
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getText('report.title')}</title>
        ${renderStyles(formatPeriod(request.range, formatter))}
      </head>
      <body>
        ${sections}
      </body>
    </html>`;
  return {
    fileName: getText('report.fileName', { ...request.range }),
    mimeType: 'application/pdf',
    html: document.source,
    page: getPageLayout(formatter.locale.regionCode),
  } satisfies ExportDocument;
}

import { sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';

import { getTierLimits } from '~/features/entitlement/tier';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import { createBatchRunner, scaleProgress, type TaskOptions } from '~/state/batchRunner';
import type { Runtime } from '~/state/runtime';

import { loadExportRecords, type ExportRequest } from '../exportRecords';
import { loadTriggerAnalysis } from '../loadTriggerAnalysis';
import type { ExportDocument } from '../shareDocument';
import type { CsvRow, CsvSection } from './csvSection';
import {
  buildDailyLogSection,
  buildDoseSection,
  buildEarCheckSection,
  buildEpisodeSection,
  buildHearingTestSection,
  buildTreatmentSection,
} from './recordSections';
import { buildSymptomSection, buildTitleSection, buildTriggerSection } from './summarySections';

const LINE_END = '\r\n';

/** Papa Parse's default pattern misses text that has a line break or starts with whitespace. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function serializeRows(rows: CsvRow[]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END;
}

async function serializeSections(sections: CsvSection[], options: TaskOptions): Promise<string> {
  const runner = createBatchRunner(
    sumBy(sections, ({ rowBuilders }) => rowBuilders.length),
    options,
  );
  const sectionTexts: string[] = [];
  for (const { title, header, rowBuilders } of sections) {
    const batches = await runner.mapBatches(rowBuilders, (batch) =>
      serializeRows(batch.map((buildRow) => buildRow())),
    );
    sectionTexts.push(serializeRows([[title], header]) + batches.join(''));
  }
  return sectionTexts.join(LINE_END);
}

/** Builds one CSV file of titled sections. Only a tier that can view triggers gets that section. */
export async function exportCsv(
  runtime: Runtime,
  request: ExportRequest,
  formatter: Formatter,
  options: TaskOptions = {},
) {
  const { range } = request;
  const records = await loadExportRecords(runtime, request, scaleProgress(options, 0, 0.4));
  const analysis = getTierLimits(runtime).canViewTriggers
    ? await loadTriggerAnalysis(runtime, range.to, scaleProgress(options, 0.4, 0.7))
    : null;
  const sections = [
    buildTitleSection(range, getCurrentDate(runtime.services.clock)),
    buildEpisodeSection(records),
    buildSymptomSection(records),
    ...(analysis ? [buildTriggerSection(analysis, formatter)] : []),
    buildDailyLogSection(records),
    buildEarCheckSection(records),
    buildHearingTestSection(records),
    buildDoseSection(records),
    buildTreatmentSection(records),
  ];
  return {
    fileName: getText('exporting.csv.fileName', { ...range }),
    mimeType: 'text/csv',
    // Excel reads UTF-8 only after a byte-order mark.
    text:
      Papa.BYTE_ORDER_MARK + (await serializeSections(sections, scaleProgress(options, 0.7, 1))),
  } satisfies ExportDocument;
}

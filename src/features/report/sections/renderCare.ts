import type { Medication } from '~/domain/records/medication';
import { getText } from '~/i18n/getText';

import { renderRow, renderSection, renderTable } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { summarizeMedications } from '../summarizeMedications';

function describeSchedule(medication: Medication | null): string {
  if (!medication) return getText('report.medications.notCurrent');
  return medication.kind === 'asNeeded'
    ? getText('report.medications.asNeeded')
    : getText('report.medications.timesDaily', { count: medication.reminders.length });
}

export function renderMedications({ medications, doseEvents, formatter }: ReportData): Markup {
  const rows = summarizeMedications(medications, doseEvents).map((summary) => {
    const counts = [summary.takenCount, summary.skippedCount];
    const hasRecordedDose = counts.some((count) => count > 0);
    return renderRow([
      html`<b>${summary.name}</b>`,
      summary.dose,
      describeSchedule(summary.currentMedication),
      ...counts.map((count) => hasRecordedDose && formatter.formatInteger(count)),
    ]);
  });
  const columns = [
    { title: getText('report.columns.medication'), width: 30 },
    { title: getText('report.columns.dose') },
    { title: getText('report.columns.schedule'), width: 22 },
    { title: getText('report.columns.taken'), width: 15 },
    { title: getText('report.columns.skipped'), width: 15 },
  ];
  return renderSection({
    title: getText('exporting.recordTypes.medications'),
    blocks: rows.length > 0 ? [renderTable('text', columns, rows)] : [],
  });
}

export function renderTreatments({ treatments, formatter }: ReportData): Markup {
  const rows = treatments.map(({ date, kind, label }) =>
    renderRow([
      html`<b>${label}</b>`,
      getText(`treatments.kinds.${kind}`),
      formatter.formatDate(date, 'shortWithYear'),
    ]),
  );
  const columns = [
    { title: getText('report.columns.treatment') },
    { title: getText('report.columns.kind'), width: 22 },
    { title: getText('report.columns.date'), width: 30 },
  ];
  return renderSection({
    title: getText('exporting.recordTypes.treatments'),
    blocks: rows.length > 0 ? [renderTable('text', columns, rows)] : [],
  });
}

import type { EarResult, HearingVisit } from '~/domain/hearing';
import { FREQUENCIES_HZ } from '~/domain/records/hearingTest';
import { getVisitNotes } from '~/features/hearing/describeHearing';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { renderAudiogram } from '../charts/renderAudiogram';
import { renderRow, renderSection, renderTable } from '../layout';
import { html, type Content, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

function renderThresholdRow({ test, averageDb }: EarResult, formatter: Formatter): Markup {
  return renderRow([
    getText(`report.hearing.ears.${test.ear}`),
    ...FREQUENCIES_HZ.map((frequencyHz) => {
      const threshold = test.thresholds[frequencyHz];
      return threshold === 'noResponse' ? getText('report.hearing.noResponse') : threshold;
    }),
    averageDb !== null && html`<b>${formatter.formatNumber(averageDb)}</b>`,
    test.wordRecognitionPct,
  ]);
}

function renderChange({ test, change }: EarResult, formatter: Formatter): Content {
  if (!change) return null;
  const { deltaDb, sinceDate, isSignificant } = change;
  const direction = deltaDb > 0 ? 'worse' : 'better';
  const text = getText(`report.hearing.changes.${isSignificant ? direction : 'similar'}`, {
    ear: getText(`records.earNames.${test.ear}`),
    deltaDb: formatter.formatNumber(Math.abs(deltaDb)),
    date: formatter.formatDate(sinceDate, 'shortWithYear'),
  });
  return html`<p>${isSignificant ? html`<b>${text}</b>` : text}</p>`;
}

function renderVisit(visit: HearingVisit, formatter: Formatter): Markup {
  const { date, results } = visit;
  const columns = [
    { title: getText('report.columns.ear'), width: 13 },
    ...FREQUENCIES_HZ.map((title) => ({ title, unit: getText('report.units.hertz') })),
    { title: getText('report.columns.average'), unit: getText('report.units.decibels') },
    { title: getText('report.columns.words'), unit: getText('report.units.percent'), width: 11 },
  ];
  const rows = results.map((result) => renderThresholdRow(result, formatter));
  return html`<div class="visit">
    <div>${renderAudiogram(results.map(({ test }) => test))}</div>
    <div>
      <h3>${formatter.formatDate(date, 'shortWithYear')}</h3>
      ${renderTable('numeric spacious', columns, rows)}
      ${results.map((result) => renderChange(result, formatter))}
      <p class="notes">${getVisitNotes(visit)}</p>
    </div>
  </div>`;
}

export function renderHearingTests({ hearingVisits, formatter }: ReportData): Markup {
  return renderSection({
    title: getText('exporting.recordTypes.hearingTests'),
    caption: getText('report.hearing.caption'),
    blocks: hearingVisits.map((visit) => renderVisit(visit, formatter)),
  });
}

import { MIN_EPISODES, MIN_FACTOR_DAYS } from '~/domain/analyzeFactor';
import type { TriggerResult } from '~/features/triggers/analyzeTriggers';
import { describeTriggerResult, type GroupCount } from '~/features/triggers/describeTriggerResult';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { formatPeriod, renderRow, renderSection, renderTable } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

function renderCount({ text, outcomeRate }: GroupCount): Markup {
  const percent = Math.round(100 * outcomeRate);
  return html`${getText('exporting.percent', { percent })}<small>${text}</small>`;
}

/** Only a result with evidence is emphasized. */
function renderResultRow(result: TriggerResult, formatter: Formatter): Markup {
  const { sentence, evidenceLabel, counts } = describeTriggerResult(result, formatter);
  const hasEvidence = result.association !== 'notEnoughData' && result.evidenceLevel !== 'none';
  const emphasize = (text: string | null) => (hasEvidence ? html`<b>${text}</b>` : text);
  const factorKey = `triggers.factors.${result.factorId}` as const;
  return renderRow([
    html`<b>${getText(`${factorKey}.name`)}</b><small>${getText(`${factorKey}.bucket`)}</small>`,
    emphasize(sentence),
    counts && renderCount(counts.bucket),
    counts && renderCount(counts.other),
    emphasize(evidenceLabel),
  ]);
}

export function renderTriggers({ triggerAnalysis, formatter }: ReportData): Markup {
  const { period, results, loggedDayCount, episodeCount } = triggerAnalysis;
  const columns = [
    { title: getText('report.columns.factor'), width: 18 },
    { title: getText('report.columns.result') },
    { title: getText('report.columns.factorDays'), width: 14 },
    { title: getText('report.columns.otherDays'), width: 14 },
    { title: getText('report.columns.evidence'), width: 16 },
  ];
  const rows = results.map((result) => renderResultRow(result, formatter));
  const hasComparison = results.some(({ association }) => association !== 'notEnoughData');
  return renderSection({
    title: getText('exporting.triggerCorrelations'),
    caption: getText('report.triggers.caption', {
      period: formatPeriod(period, formatter),
      logs: getText('report.triggers.logCount', { count: loggedDayCount }),
      episodes: getText('common.episodeCount', { count: episodeCount }),
    }),
    blocks: hasComparison ? [renderTable('text', columns, rows)] : [],
    emptyText: getText('report.triggers.empty', { days: MIN_FACTOR_DAYS, episodes: MIN_EPISODES }),
  });
}

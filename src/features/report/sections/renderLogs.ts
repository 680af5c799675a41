import { memoize } from 'es-toolkit/function';

import { getWallTime } from '~/domain/instant';
import type { Ear } from '~/domain/records/commonFields';
import type { SodiumLevel } from '~/domain/records/dailyLog';
import type { BatchRunner } from '~/features/export/tasks/batchRunner';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import {
  arrangeInColumns,
  renderRow,
  renderSection,
  renderTable,
  type TableColumn,
} from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { createDayFormatter, splitByMonth, type DatedRow } from './monthlyTables';

const MONTHS_PER_ROW = 2;
const AMOUNT_FRACTION_DIGITS = 2;

function renderMonths(rows: DatedRow[], columns: TableColumn[], formatter: Formatter): Markup[] {
  const dayColumn = { title: getText('report.columns.day'), width: 12 };
  const tables = splitByMonth(rows).map(
    (table) =>
      html`<h3>${formatter.formatDate(table.month, 'month')}</h3>
        ${renderTable('numeric', [dayColumn, ...columns], table.rows)}`,
  );
  return arrangeInColumns(tables, MONTHS_PER_ROW);
}

export async function renderDailyLogs(
  { dailyLogs, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const formatDay = createDayFormatter(formatter);
  const formatAmount = memoize((amount: number | null) =>
    amount === null ? null : formatter.formatNumber(amount, AMOUNT_FRACTION_DIGITS),
  );
  const getLevelLabel = memoize((level: SodiumLevel) => getText(`records.sodiumLevels.${level}`));
  const rows = await runner.mapItems(dailyLogs, (log) => ({
    date: log.date,
    row: renderRow([
      formatDay(log.date),
      formatAmount(log.sodiumGrams) ?? (log.sodiumLevel && getLevelLabel(log.sodiumLevel)),
      log.stress,
      log.caffeineMg,
      formatAmount(log.alcoholDrinks),
      formatAmount(log.sleepHours),
      formatAmount(log.waterL),
    ]),
  }));
  const columns = (['sodium', 'stress', 'caffeine', 'alcohol', 'sleep', 'water'] as const).map(
    (factor) => ({
      title: getText(`records.factors.${factor}`),
      unit: getText(`report.units.${factor}`),
    }),
  );
  return renderSection({
    title: getText('exporting.recordTypes.dailyLogs'),
    caption: getText('report.dailyLogsCaption'),
    blocks: renderMonths(rows, columns, formatter),
  });
}

export async function renderEarChecks(
  { earChecks, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const formatDay = createDayFormatter(formatter);
  const getEarLabel = memoize((ear: Ear) => ear !== 'unknown' && getText(`records.ears.${ear}`));
  const rows = await runner.mapItems(earChecks, ({ takenAt, ear, ringing, fullness, muffled }) => {
    const { date, time } = getWallTime(takenAt);
    const labels = [formatDay(date), formatter.formatTime(time), getEarLabel(ear)];
    return { date, row: renderRow([...labels, ringing, fullness, muffled]) };
  });
  const columns = (['time', 'ear', 'ringing', 'fullness', 'muffled'] as const).map((key) => ({
    title: getText(`report.columns.${key}`),
  }));
  return renderSection({
    title: getText('exporting.recordTypes.earChecks'),
    caption: getText('report.earChecksCaption'),
    blocks: renderMonths(rows, columns, formatter),
  });
}

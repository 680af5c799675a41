import { extent } from 'd3-array';
import { chunk } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { CalendarDate } from '~/domain/calendarDate';
import { getWallTime } from '~/domain/instant';
import type { Ear } from '~/domain/records/commonFields';
import type { SodiumLevel } from '~/domain/records/dailyLog';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import type { BatchRunner } from '~/state/batchRunner';

import {
  arrangeInColumns,
  formatPeriod,
  renderRow,
  renderSection,
  renderTable,
  splitInHalf,
  type TableColumn,
} from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';

/** Two blocks of this size fit on a Letter page under a section's heading. */
const ROWS_PER_BLOCK = 48;
const AMOUNT_FRACTION_DIGITS = 2;

/** Wide enough for the name of a level. */
const SODIUM_COLUMN_WIDTH = 18;

interface DatedRow {
  date: CalendarDate;
  row: Markup;
}

/** Each table has its own header, because WebKit does not repeat one after a page break. */
function renderBlocks(rows: DatedRow[], columns: TableColumn[], formatter: Formatter): Markup[] {
  const dateColumn = { title: getText('report.columns.date'), width: 12 };
  const tables = chunk(rows, ROWS_PER_BLOCK)
    .flatMap(splitInHalf)
    .map((tableRows) => {
      const [from = '', to = from] = extent(tableRows, ({ date }) => date);
      const body = tableRows.map(({ row }) => row);
      return html`<h3>${formatPeriod({ from, to }, formatter)}</h3>
        ${renderTable('numeric', [dateColumn, ...columns], body)}`;
    });
  return arrangeInColumns(tables, 2);
}

export async function renderDailyLogs(
  { dailyLogs, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const formatAmount = memoize((amount: number | null) =>
    amount === null ? null : formatter.formatNumber(amount, AMOUNT_FRACTION_DIGITS),
  );
  const getLevelLabel = memoize((level: SodiumLevel) => getText(`records.sodiumLevels.${level}`));
  const rows = await runner.mapItems(dailyLogs, (log) => ({
    date: log.date,
    row: renderRow([
      formatter.formatDate(log.date),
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
      width: factor === 'sodium' ? SODIUM_COLUMN_WIDTH : undefined,
    }),
  );
  return renderSection({
    title: getText('exporting.recordTypes.dailyLogs'),
    caption: getText('report.dailyLogsCaption'),
    blocks: renderBlocks(rows, columns, formatter),
  });
}

export async function renderEarChecks(
  { earChecks, formatter }: ReportData,
  runner: BatchRunner,
): Promise<Markup> {
  const getEarLabel = memoize((ear: Ear) => ear !== 'unknown' && getText(`records.ears.${ear}`));
  const rows = await runner.mapItems(earChecks, ({ takenAt, ear, ringing, fullness, muffled }) => {
    const { date, time } = getWallTime(takenAt);
    const labels = [formatter.formatDate(date), formatter.formatTime(time), getEarLabel(ear)];
    return { date, row: renderRow([...labels, ringing, fullness, muffled]) };
  });
  const columns = (['time', 'ear', 'ringing', 'fullness', 'muffled'] as const).map((key) => ({
    title: getText(`report.columns.${key}`),
  }));
  return renderSection({
    title: getText('exporting.recordTypes.earChecks'),
    caption: getText('report.earChecksCaption'),
    blocks: renderBlocks(rows, columns, formatter),
  });
}

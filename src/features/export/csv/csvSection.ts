import type { en } from '~/i18n/en';
import { getText } from '~/i18n/getText';

/** Null is written as an empty cell: a missing value is never 0. */
export type CsvRow = (string | number | null)[];

type ColumnKey = keyof typeof en.exporting.csv.columns;

export interface CsvSection {
  title: string;
  header: string[];
  /** Each row is built on demand, so that the work can be split into batches. */
  rowBuilders: (() => CsvRow)[];
}

export function getColumnNames(...keys: ColumnKey[]): string[] {
  return keys.map((key) => getText(`exporting.csv.columns.${key}`));
}

export function createSection<Item>(
  title: string,
  header: string[],
  items: readonly Item[],
  buildRow: (item: Item) => CsvRow,
): CsvSection {
  return { title, header, rowBuilders: items.map((item) => () => buildRow(item)) };
}

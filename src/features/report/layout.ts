import { chunk } from 'es-toolkit/array';

import type { DateRange } from '~/domain/calendarDate';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { html, Markup, renderContent, type Content } from './markup';

export interface TableColumn {
  title: string;
  /** A second line under `title`. */
  unit?: string;
  /** Percent of the table's width. Columns without it share the rest. */
  width?: number;
}

export function formatPeriod({ from, to }: DateRange, { formatDate }: Formatter): string {
  if (from === to) return formatDate(from, 'shortWithYear');
  return getText('common.range', {
    from: formatDate(from, 'shortWithYear'),
    to: formatDate(to, 'shortWithYear'),
  });
}

/** Concatenates directly, since a ten-year report has about 50,000 cells. */
export function renderRow(cells: readonly Content[]): Markup {
  return new Markup(`<tr><td>${cells.map(renderContent).join('</td><td>')}</td></tr>`);
}

function renderHeaderCell({ title, unit, width }: TableColumn): Markup {
  const style = `width: ${width ? `${width}%` : 'auto'}`;
  return html`<th style="${style}">${title}${!!unit && html`<small>${unit}</small>`}</th>`;
}

/** `className` selects the alignment of the columns. */
export function renderTable(className: string, columns: TableColumn[], rows: Content): Markup {
  return html`<table class="${className}">
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Draws a bar that is `fraction` of the cell's width, followed by `label`. */
export function renderMeter(fraction: number, label: Content): Markup {
  return html`<div class="meter">
    <span><i style="width: ${(100 * fraction).toFixed(1)}%"></i></span><b>${label}</b>
  </div>`;
}

/** Returns two halves, or fewer when there are fewer than two `items`. */
export function splitInHalf<Item>(items: readonly Item[]): Item[][] {
  return chunk(items, Math.max(1, Math.ceil(items.length / 2)));
}

/** Returns rows of `columnCount` equally wide cells. */
export function arrangeInColumns(cells: readonly Content[], columnCount: number): Markup[] {
  return chunk(cells, columnCount).map((rowCells) => {
    const paddedCells = Array.from({ length: columnCount }, (_, index) => rowCells[index]);
    return html`<div class="columns">${paddedCells.map((cell) => html`<div>${cell}</div>`)}</div>`;
  });
}

interface Section {
  title: string;
  caption?: string;
  /** Each block stays on one page when it fits. */
  blocks: readonly Content[];
  /** Replaces `caption` and `blocks` when there are no blocks. */
  emptyText?: string;
}

/** The heading shares the first block, because WebKit ignores `break-after: avoid`. */
export function renderSection({ title, caption, blocks, emptyText }: Section): Markup {
  const [firstBlock, ...otherBlocks] = blocks;
  const text = firstBlock ? caption : (emptyText ?? getText('report.noneRecorded'));
  return html`<section>
    <div class="block">
      <h2>${title}</h2>
      ${!!text && html`<p class="caption">${text}</p>`} ${firstBlock}
    </div>
    ${otherBlocks.map((block) => html`<div class="block">${block}</div>`)}
  </section>`;
}

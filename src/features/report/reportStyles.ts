import { getText } from '~/i18n/getText';

import { html, Markup } from './markup';

/** Greyscale only. The file service sets the page margins. Only Chromium prints the page footer. */
export function renderStyles(period: string): Markup {
  // A JSON string is also a valid CSS string.
  const footerText = JSON.stringify(getText('report.footer', { period }));
  const fontFamily = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
  const css = `
    @page {
      @bottom-left { content: ${footerText}; font: 9px ${fontFamily}; color: #555; }
      @bottom-right { content: counter(page) " / " counter(pages); font: 9px ${fontFamily}; color: #555; }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { font: 11px/1.4 ${fontFamily}; color: #111; background: #fff; overflow-wrap: anywhere; text-rendering: geometricPrecision; }
    h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.02em; }
    h2 { padding-top: 7px; margin-bottom: 4px; border-top: 1.5px solid #111; font-size: 14px; }
    h3 { margin-bottom: 3px; font-size: 11.5px; }
    b { font-weight: 600; }
    small { display: block; font-size: 10px; font-weight: 400; color: #555; }
    section { margin-top: 18px; }
    .block, .figures, tr { break-inside: avoid; page-break-inside: avoid; }
    .block + .block { margin-top: 12px; }
    .caption { margin-bottom: 8px; font-size: 10.5px; color: #555; }
    .notes { display: block; white-space: pre-wrap; font-style: italic; color: #333; }
    .columns { display: flex; gap: 24px; }
    .columns > div { flex: 1; min-width: 0; }
    .columns.uneven > div:first-child { flex: 1.7; }
    .visit { display: flex; gap: 24px; }
    .visit > div { flex: 1.8; min-width: 0; }
    .visit > div:first-child { flex: 1; }
    .visit p { margin-top: 6px; }

    header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24px; }
    .overline { margin-bottom: 4px; font-size: 9.5px; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; color: #555; }
    .period { margin-top: 3px; font-size: 14px; }
    .identity { flex: none; width: 30%; }
    .identity small { padding-top: 16px; border-bottom: 0.5px solid #777; }
    .figures { display: flex; margin: 16px 0 7px; padding: 12px 0; border-radius: 8px; background: #f0f0f0; }
    .figures > div { flex: 1; padding: 0 6px 0 14px; }
    .figures > div + div { border-left: 1px solid #ccc; }
    .figures strong { display: block; font-size: 26px; line-height: 1.2; letter-spacing: -0.02em; }

    table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 11px; }
    th, td { padding: 3.5px 8px 3.5px 0; text-align: left; vertical-align: top; }
    th:last-child, td:last-child { padding-right: 0; }
    th { border-bottom: 1px solid #777; font-size: 10px; font-weight: 600; vertical-align: bottom; }
    td { border-bottom: 0.5px solid #ccc; }
    .shares th:last-child, .shares td:last-child { text-align: right; }
    .numeric { font-size: 10px; font-variant-numeric: tabular-nums; }
    .numeric th, .numeric th small { font-size: 9px; }
    .numeric th, .numeric td { padding: 0.5px 0; text-align: right; white-space: nowrap; }
    .numeric th { padding-bottom: 2px; }
    .numeric th:first-child, .numeric td:first-child { text-align: left; }
    .numeric.spacious th, .numeric.spacious td { padding: 3.5px 0; }
    .meter { display: flex; align-items: center; gap: 8px; }
    .meter span { flex: 1; height: 7px; background: #e8e8e8; }
    .meter i { display: block; height: 100%; background: #444; }
    .meter b { min-width: 22px; text-align: right; }

    svg { display: block; width: 100%; overflow: visible; }
    svg text { font-size: 9.5px; fill: #555; }
    svg .value { font-size: 10px; font-weight: 600; fill: #111; }
    .grid { fill: none; stroke: #d5d5d5; stroke-width: 0.6; }
    .axis { fill: none; stroke: #777; stroke-width: 0.8; }
    .band { fill: #f0f0f0; }
    .bar { fill: #444; }
    .mark { fill: #111; }
    .stem { fill: none; stroke: #888; stroke-width: 0.8; }
    .line { fill: none; stroke: #111; stroke-width: 1.3; stroke-linejoin: round; stroke-linecap: round; }
    .dashed { stroke-dasharray: 3 3; }
  `;
  return html`<style>
    ${new Markup(css)}
  </style>`;
}

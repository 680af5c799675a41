import { countDays, isDateInRange } from '~/domain/calendarDate';
import { getStartDate } from '~/domain/episodeStatistics';
import { getInstantDate } from '~/domain/instant';
import { MAX_SEVERITY } from '~/domain/records/episode';
import { getText } from '~/i18n/getText';

import { formatPeriod } from '../layout';
import { html, type Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { summarizeEpisodes } from '../summarizeEpisodes';

/** Counts the days of the range with a daily log, an ear check or the start of an episode. */
function countLoggedDays({ dailyLogs, earChecks, episodes, range }: ReportData): number {
  const dates = [
    ...dailyLogs.map(({ date }) => date),
    ...earChecks.map(({ takenAt }) => getInstantDate(takenAt)),
    ...episodes.map(getStartDate),
  ];
  return new Set(dates.filter((date) => isDateInRange(date, range))).size;
}

function renderFigure(value: string | number, label: string, detail: string): Markup {
  return html`<div><strong>${value}</strong><b>${label}</b><small>${detail}</small></div>`;
}

function renderFigures(data: ReportData): Markup[] {
  const { episodes, range, formatter } = data;
  const { vertigoSpellCount, medianSeverity, ratedCount, dropAttackCount } =
    summarizeEpisodes(episodes);
  return [
    renderFigure(
      episodes.length,
      getText('report.figures.episodes'),
      getText('report.figures.episodesDetail'),
    ),
    renderFigure(
      vertigoSpellCount,
      getText('report.figures.vertigo'),
      getText('report.figures.vertigoDetail'),
    ),
    renderFigure(
      medianSeverity === null
        ? getText('common.missingValue')
        : formatter.formatNumber(medianSeverity),
      getText('report.figures.severity'),
      getText('report.figures.severityDetail', { max: MAX_SEVERITY, count: ratedCount }),
    ),
    renderFigure(
      dropAttackCount,
      getText('report.figures.dropAttacks'),
      getText('report.figures.dropAttacksDetail'),
    ),
    renderFigure(
      countLoggedDays(data),
      getText('report.figures.daysLogged'),
      getText('common.outOf', { max: getText('common.dayCount', { count: countDays(range) }) }),
    ),
  ];
}

/** The app stores no name, so the header has lines on which to write one for filing. */
export function renderHeader(data: ReportData): Markup {
  const { range, currentDate, formatter } = data;
  const createdOn = formatter.formatDate(currentDate, 'shortWithYear');
  return html`<header>
      <div>
        <p class="overline">${getText('report.overline')}</p>
        <h1>${getText('report.title')}</h1>
        <p class="period">${formatPeriod(range, formatter)}</p>
      </div>
      <div class="identity">
        <small>${getText('report.name')}</small>
        <small>${getText('report.dateOfBirth')}</small>
      </div>
    </header>
    <div class="figures">${renderFigures(data)}</div>
    <p class="caption">${getText('report.disclaimer', { createdOn })}</p>`;
}

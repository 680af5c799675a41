import type { Segment } from '~/components/SegmentedControl';
import { getTrailingRange, type CalendarDate } from '~/domain/calendarDate';
import { getStartDate } from '~/domain/episodeStatistics';
import { getIdDate } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';
import type { DiaryStore } from '~/state/diaryStore';

const ONE_YEAR = 365;
const ALL_TIME = Infinity;
const RANGE_DAY_COUNTS = [7, 30, 90, ONE_YEAR, ALL_TIME];

/** The all-time range of a new diary is this long, so that its charts keep a readable axis. */
const MIN_ALL_TIME_DAY_COUNT = 30;

/** Returns the first date of the `dayCount` days through `currentDate`. `Infinity` is all time. */
export function getRangeStart(
  diary: DiaryStore,
  dayCount: number,
  currentDate: CalendarDate,
): CalendarDate {
  if (dayCount !== ALL_TIME) return getTrailingRange(currentDate, dayCount).from;
  const latestStart = getTrailingRange(currentDate, MIN_ALL_TIME_DAY_COUNT).from;
  const entryDates = [
    ...diary.listRecords('episodes').map(getStartDate),
    ...diary
      .listRecords('earChecks')
      .slice(0, 1)
      .map(({ id }) => getIdDate(id)),
    ...diary.listRecords('hearingTests').map(({ date }) => date),
    ...diary.listRecords('treatments').map(({ date }) => date),
  ];
  return entryDates.reduce((earliest, date) => (date < earliest ? date : earliest), latestStart);
}

function getRangeLabels(dayCount: number, isNarrow: boolean) {
  if (dayCount < ONE_YEAR) {
    const name = getText('common.dayCount', { count: dayCount });
    return { name, label: isNarrow ? getText('common.duration.days', { count: dayCount }) : name };
  }
  const key = dayCount === ONE_YEAR ? 'year' : 'allTime';
  return { name: getText(`insights.ranges.${key}Name`), label: getText(`insights.ranges.${key}`) };
}

/** Returns one segment for each range. Those longer than `maxDayCount` have a lock. */
export function buildRangeSegments(maxDayCount: number, isNarrow: boolean): Segment<number>[] {
  return RANGE_DAY_COUNTS.map((dayCount) => {
    const { name, label } = getRangeLabels(dayCount, isNarrow);
    const isLocked = dayCount > maxDayCount;
    return {
      value: dayCount,
      label,
      icon: isLocked ? 'lock-closed' : undefined,
      accessibilityLabel: isLocked ? getText('insights.ranges.locked', { label: name }) : name,
    };
  });
}

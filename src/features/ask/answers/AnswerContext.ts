import type { CalendarDate } from '~/domain/calendarDate';
import type { Formatter } from '~/i18n/createFormatter';
import type { DiaryStore } from '~/state/diaryStore';

export interface AnswerContext {
  diary: DiaryStore;
  formatter: Formatter;
  currentDate: CalendarDate;
}

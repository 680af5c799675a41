import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import type { Medication } from '~/domain/records/medication';
import type { ExportRecords } from '~/features/export/exportRecords';
import type { TriggerAnalysis } from '~/features/triggers/analyzeTriggers';
import type { Formatter } from '~/i18n/createFormatter';

/** Everything that the report's sections render. */
export interface ReportData extends ExportRecords {
  range: DateRange;
  currentDate: CalendarDate;
  formatter: Formatter;
  hearingVisits: HearingVisit[];
  medications: readonly Medication[];
  triggerAnalysis: TriggerAnalysis;
}

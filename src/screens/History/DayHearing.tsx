import { ListGroup } from '~/components/ListGroup';
import type { CalendarDate } from '~/domain/calendarDate';
import { HearingVisitRow } from '~/features/hearing/HearingVisitRow';
import { NoHearingTestRow } from '~/features/hearing/NoHearingTestRow';
import { useHearingVisits } from '~/features/hearing/useHearingVisits';
import { TreatmentRow } from '~/features/treatments/TreatmentRow';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

/** The hearing test and the treatments of one day. */
export function DayHearing({ date }: { date: CalendarDate }) {
  const visit = useHearingVisits().find((candidate) => candidate.date === date);
  const treatments = useRecords('treatments').filter((treatment) => treatment.date === date);
  return (
    <>
      {(visit || treatments.length > 0) && (
        <ListGroup>
          {visit && <HearingVisitRow visit={visit} title={getText('hearing.test')} />}
          {treatments.map((treatment) => (
            <TreatmentRow key={treatment.id} treatment={treatment} />
          ))}
        </ListGroup>
      )}
      {!visit && <NoHearingTestRow date={date} message={getText('common.noneOnDay')} />}
    </>
  );
}

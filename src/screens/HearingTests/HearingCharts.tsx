import { useState } from 'react';

import { AppText } from '~/components/AppText';
import { Divider } from '~/components/Divider';
import { SectionHeader } from '~/components/SectionHeader';
import type { CalendarDate } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import { AudiogramCard } from '~/features/hearing/AudiogramCard';
import { getVisitNotes } from '~/features/hearing/describeHearing';
import { HearingTrendCard } from '~/features/hearing/HearingTrendCard';
import { VisitStepper } from '~/features/hearing/VisitStepper';
import { getText } from '~/i18n/getText';

/** The audiogram of any one visit, and the trend of all. Renders nothing without a visit. */
export function HearingCharts({ visits }: { visits: readonly HearingVisit[] }) {
  const [shownDate, setShownDate] = useState<CalendarDate | null>(null);
  const visit = visits.find(({ date }) => date === shownDate) ?? visits.at(-1);
  if (!visit) return null;
  const notes = getVisitNotes(visit);
  return (
    <>
      <AudiogramCard visit={visit} earlierVisits={visits.slice(0, visits.indexOf(visit))}>
        {!!notes && <AppText variant="subhead">{notes}</AppText>}
        {visits.length > 1 && (
          <>
            <Divider />
            <VisitStepper
              label={getText('hearing.audiogram.shownTest')}
              visits={visits}
              date={visit.date}
              onChange={setShownDate}
            />
          </>
        )}
      </AudiogramCard>
      <HearingTrendCard visits={visits} />
      <SectionHeader title={getText('hearing.allTests')} />
    </>
  );
}

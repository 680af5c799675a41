import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { IconButton } from '~/components/IconButton';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

interface Props {
  label: string;
  /** Oldest first. */
  visits: readonly HearingVisit[];
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Steps from the visit on `date` to its neighbours. */
export function VisitStepper({ label, visits, date, onChange }: Props) {
  const { formatDate } = useFormatter();
  const index = visits.findIndex((visit) => visit.date === date);
  const steps = [
    { direction: 'earlier', icon: 'chevron-back', visit: visits[index - 1] },
    { direction: 'later', icon: 'chevron-forward', visit: visits[index + 1] },
  ] as const;
  return (
    <Row isSpread>
      <Column accessible aria-live="polite">
        <Caption>{label}</Caption>
        <AppText variant="headline">{formatDate(date, 'shortWithYear')}</AppText>
      </Column>
      <Row>
        {steps.map(({ direction, icon, visit }) => (
          <IconButton
            key={direction}
            icon={icon}
            accessibilityLabel={getText(`hearing.audiogram.${direction}`, { label })}
            isDisabled={!visit}
            onPress={() => visit && onChange(visit.date)}
          />
        ))}
      </Row>
    </Row>
  );
}

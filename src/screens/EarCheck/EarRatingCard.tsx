import { RatingCard } from '~/components/forms/RatingCard';
import type { IconName } from '~/components/Icon';
import { addCalendarDays, type CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { MAX_EAR_RATING, type EarCheck, type EarSymptom } from '~/domain/records/earCheck';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

const ICONS: Record<EarSymptom, IconName> = {
  ringing: 'notifications',
  fullness: 'ear',
  muffled: 'volume-low',
};

interface Props {
  symptom: EarSymptom;
  previousCheck: EarCheck | undefined;
  value: number;
  onChange: (value: number) => void;
}

export function EarRatingCard({ symptom, previousCheck, value, onChange }: Props) {
  const currentDate = useCurrentDate();
  const { formatDate } = useFormatter();
  const label = getText(`records.symptoms.${symptom}`);

  function describeDay(date: CalendarDate): string {
    if (date === currentDate) return getText('earCheck.previousToday');
    return date === addCalendarDays(currentDate, -1)
      ? getText('common.yesterday')
      : formatDate(date);
  }

  return (
    <RatingCard
      title={label}
      label={label}
      icon={ICONS[symptom]}
      color={symptom}
      caption={
        previousCheck &&
        getText('earCheck.previousRating', {
          day: describeDay(getInstantDate(previousCheck.takenAt)),
          rating: previousCheck[symptom],
        })
      }
      min={0}
      max={MAX_EAR_RATING}
      minLabel={getText('earCheck.min')}
      maxLabel={getText('earCheck.max')}
      value={value}
      onChange={onChange}
    />
  );
}

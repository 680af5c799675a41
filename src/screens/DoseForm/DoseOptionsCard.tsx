import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Chip } from '~/components/Chip';
import { Row } from '~/components/Row';
import type { Dose } from '~/domain/doses';
import { formatInstantTime } from '~/features/medications/describeDose';
import { useFormatter } from '~/hooks/useFormatter';
import { getText, joinParts } from '~/i18n/getText';

interface Props {
  options: readonly Dose[];
  selectedOption: Dose;
  onSelect: (option: Dose, index: number) => void;
}

export function DoseOptionsCard({ options, selectedOption, onSelect }: Props) {
  const formatter = useFormatter();
  const title = getText('medications.doseForm.medication');
  return (
    <Card>
      <CardHeader title={title} color="onSurface" />
      <Row isWrapping role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={joinParts(
              option.name,
              option.reminderId && formatInstantTime(option.scheduledAt, formatter),
            )}
            isSelected={option === selectedOption}
            onPress={() => option !== selectedOption && onSelect(option, index)}
          />
        ))}
      </Row>
    </Card>
  );
}

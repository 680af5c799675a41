import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { AmountInput } from '~/components/forms/AmountInput';
import { FieldError } from '~/components/forms/FieldError';
import { Row } from '~/components/Row';
import { SegmentedControl } from '~/components/SegmentedControl';
import { SODIUM_UNITS, type SodiumUnit } from '~/domain/records/preferences';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { formatAmountInput, getUnitLabel } from './formatAmount';

interface Props {
  label: string;
  text: string;
  unit: SodiumUnit;
  storedGrams: number | null;
  error: string | undefined;
  onTextChange: (text: string) => void;
  onUnitChange: (unit: SodiumUnit) => void;
  onBlur?: () => void;
}

/** A change of unit converts a stored amount, and leaves a newly typed number as it is. */
export function SodiumAmountField(props: Props) {
  const { label, text, unit, storedGrams, error, onTextChange, onUnitChange, onBlur } = props;
  const formatter = useFormatter();

  function changeUnit(nextUnit: SodiumUnit) {
    const showsStoredAmount =
      text !== '' && text === formatAmountInput(storedGrams, unit, formatter);
    onUnitChange(nextUnit);
    // Passing the same text validates it again in the new unit.
    if (text !== '') {
      onTextChange(showsStoredAmount ? formatAmountInput(storedGrams, nextUnit, formatter) : text);
    }
  }

  return (
    <Column gap="xs">
      <Row isSpread>
        <Caption variant="body">{label}</Caption>
        <AmountInput
          accessibilityLabel={getText('dailyLog.amountLabel', {
            factor: getText('records.factors.sodium'),
            unit: getUnitLabel(unit),
          })}
          value={text}
          unit={getText(`dailyLog.sodium.shortUnits.${unit}`)}
          hasError={!!error}
          onChange={onTextChange}
          onBlur={onBlur}
        />
      </Row>
      <FieldError message={error} />
      <SegmentedControl
        purpose="filter"
        accessibilityLabel={getText('dailyLog.sodium.unit')}
        segments={SODIUM_UNITS.map((value) => ({ value, label: getUnitLabel(value) }))}
        value={unit}
        onChange={changeUnit}
      />
    </Column>
  );
}

import { useController } from 'react-hook-form';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { SegmentedControl } from '~/components/SegmentedControl';
import { SODIUM_LEVELS, type SodiumLevel } from '~/domain/records/dailyLog';
import type { SodiumUnit } from '~/domain/records/preferences';
import {
  classifySodiumGrams,
  MODERATE_SODIUM_MAX_GRAMS,
  MODERATE_SODIUM_MIN_GRAMS,
} from '~/domain/sodium';
import { formatAmount, formatAmountInput } from '~/features/dailyLog/formatAmount';
import { parseAmount } from '~/features/dailyLog/parseAmount';
import { SodiumAmountField } from '~/features/dailyLog/SodiumAmountField';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import type { DailyLogControl } from './DailyLogControl';

function describeLevelBounds(unit: SodiumUnit, formatter: Formatter): Record<SodiumLevel, string> {
  const min = formatAmountInput(MODERATE_SODIUM_MIN_GRAMS, unit, formatter);
  const max = formatAmountInput(MODERATE_SODIUM_MAX_GRAMS, unit, formatter);
  const shortUnit = getText(`dailyLog.sodium.shortUnits.${unit}`);
  return {
    low: getText('dailyLog.sodium.under', { amount: `${min} ${shortUnit}` }),
    moderate: getText('dailyLog.sodium.between', { min, max: `${max} ${shortUnit}` }),
    high: getText('dailyLog.sodium.over', { amount: `${max} ${shortUnit}` }),
  };
}

interface Props {
  control: DailyLogControl;
  storedGrams: number | null;
}

/** An amount selects its level, and choosing a level clears the amount. */
export function SodiumCard({ control, storedGrams }: Props) {
  const formatter = useFormatter();
  const { sodiumTargetGrams } = usePreferences();
  const { field: levelField } = useController({ control, name: 'sodiumLevel' });
  const { field: unitField } = useController({ control, name: 'sodiumUnit' });
  const { field: textField, fieldState } = useController({ control, name: 'amounts.sodiumGrams' });
  const unit = unitField.value;
  const { amount } = parseAmount(textField.value, 'sodiumGrams', unit);
  const level = amount === null ? levelField.value : classifySodiumGrams(amount);
  const levelBounds = describeLevelBounds(unit, formatter);

  function selectLevel(nextLevel: SodiumLevel) {
    if (nextLevel === level && amount !== null) return;
    textField.onChange('');
    levelField.onChange(nextLevel === level ? null : nextLevel);
  }

  function changeText(text: string) {
    levelField.onChange(null);
    textField.onChange(text);
  }

  return (
    <Card>
      <CardHeader
        icon="restaurant"
        title={getText('records.factors.sodium')}
        titleColor="onSurface"
        detail={
          sodiumTargetGrams === null
            ? undefined
            : getText('dailyLog.sodium.target', {
                amount: formatAmount(sodiumTargetGrams, unit, formatter),
              })
        }
      />
      <SegmentedControl
        accessibilityLabel={getText('dailyLog.sodium.level')}
        segments={SODIUM_LEVELS.map((value) => ({
          value,
          label: getText(`records.sodiumLevels.${value}`),
          description: levelBounds[value],
        }))}
        value={level}
        onChange={selectLevel}
      />
      <SodiumAmountField
        label={getText('dailyLog.sodium.amount')}
        text={textField.value}
        unit={unit}
        storedGrams={storedGrams}
        error={fieldState.error?.message}
        onTextChange={changeText}
        onUnitChange={unitField.onChange}
        onBlur={textField.onBlur}
      />
    </Card>
  );
}

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { AmountInput } from '~/components/forms/AmountInput';
import { FieldError } from '~/components/forms/FieldError';
import type { IconName } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Row } from '~/components/Row';
import { getAmountUnits } from '~/domain/amountUnits';
import { addToAmount, listAmountPresets, stepAmount } from '~/features/dailyLog/amountControls';
import { getUnitLabel } from '~/features/dailyLog/formatAmount';
import type { Factor } from '~/features/dailyLog/listMissingFactors';
import type { FieldPrefill } from '~/features/dailyLog/useFieldPrefill';
import { PrefillBadge } from '~/features/health/PrefillBadge';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import type { DailyLogControl } from './DailyLogControl';

const CARDS = {
  sleepHours: { factor: 'sleep', icon: 'moon', offersNone: false },
  caffeineMg: { factor: 'caffeine', icon: 'cafe', offersNone: true },
  waterL: { factor: 'water', icon: 'water', offersNone: false },
  alcoholDrinks: { factor: 'alcohol', icon: 'wine', offersNone: true },
} satisfies Record<string, { factor: Factor; icon: IconName; offersNone: boolean }>;

interface Props {
  control: DailyLogControl;
  field: keyof typeof CARDS;
  prefill?: FieldPrefill;
}

export function AmountCard({ control, field, prefill }: Props) {
  const { factor, icon, offersNone } = CARDS[field];
  const formatter = useFormatter();
  const unit = getAmountUnits(usePreferences())[field];
  const { field: textField, fieldState } = useController({ control, name: `amounts.${field}` });
  const input = { text: textField.value, field, unit, formatter };
  const label = getText(`records.factors.${factor}`);
  const presets = listAmountPresets(unit, formatter);
  const isBlank = input.text === '';

  function changeText(text: string) {
    textField.onChange(text);
    prefill?.markEdited();
  }

  return (
    <Card onFocus={prefill?.markTouched}>
      <CardHeader
        icon={icon}
        title={field === 'sleepHours' ? getText('dailyLog.sleepTitle') : label}
        titleColor="onSurface"
        detail={isBlank ? getText('dailyLog.notEntered') : undefined}
        accessory={prefill?.isPrefilled && <PrefillBadge />}
      />
      <Row isSpread gap="xxs">
        <AmountInput
          accessibilityLabel={getText('dailyLog.amountLabel', {
            factor: label,
            unit: getUnitLabel(unit),
          })}
          value={input.text}
          unit={getUnitLabel(unit, Number(input.text))}
          hasError={fieldState.invalid}
          onChange={changeText}
          onBlur={textField.onBlur}
        />
        <Row gap="xxs">
          <IconButton
            icon="remove"
            accessibilityLabel={getText('common.decrease', { label })}
            onPress={() => changeText(stepAmount(input, -1))}
          />
          <IconButton
            icon="add"
            accessibilityLabel={getText('common.increase', { label })}
            onPress={() => changeText(stepAmount(input, 1))}
          />
        </Row>
      </Row>
      <FieldError message={fieldState.error?.message} />
      {(presets.length > 0 || offersNone) && (
        <Row isWrapping>
          {presets.map(({ displayedAmount, ...labels }) => (
            <Button
              key={labels.label}
              {...labels}
              tone="neutral"
              shape="compact"
              onPress={() => changeText(addToAmount(input, displayedAmount))}
              style={styles.preset}
            />
          ))}
          {offersNone && (
            <Button
              tone="neutral"
              shape="compact"
              label={getText('dailyLog.none')}
              accessibilityLabel={getText('dailyLog.noneLabel', { factor: label })}
              onPress={() => changeText('0')}
              style={styles.preset}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1 } });

import { Platform, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Column } from '~/components/Column';
import { FieldError } from '~/components/forms/FieldError';
import { TextField } from '~/components/forms/TextField';
import { Row } from '~/components/Row';
import { Touchable } from '~/components/Touchable';
import type { FrequencyHz } from '~/domain/records/hearingTest';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';

/** The iOS number pads have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ThresholdInput {
  text: string;
  isNoResponse: boolean;
}

interface Props {
  earName: string;
  frequencyHz: FrequencyHz;
  value: ThresholdInput;
  onChange: (value: ThresholdInput) => void;
  error: string | undefined;
}

/** A level in dB, or no response. Turning no response off brings the typed level back. */
export function ThresholdField({ earName, frequencyHz, value, onChange, error }: Props) {
  const { text, isNoResponse } = value;
  const styles = useStyles();
  const { isNarrow, isStacked } = useScreenLayout();
  const noResponseKey = isNarrow ? 'common.missingValue' : 'hearing.noResponse';
  const frequency = getText('hearing.frequency', { value: frequencyHz });
  const label = getText('hearing.form.thresholdLabel', { ear: earName, frequency });
  return (
    <Column gap="xxs">
      <Row canStack>
        <AppText aria-hidden weight="medium" style={!isStacked && styles.frequency}>
          {frequency}
        </AppText>
        <Row align="stretch" style={!isStacked && styles.flexible}>
          <View style={styles.flexible}>
            <TextField
              label={label}
              isLabelHidden
              isInvalid={!!error}
              keyboardType={SIGNED_KEYBOARD_TYPE}
              autoCorrect={false}
              placeholder={getText(isNoResponse ? noResponseKey : 'hearing.decibels')}
              value={isNoResponse ? '' : text}
              onChangeText={(newText) => onChange({ text: newText, isNoResponse: false })}
            />
          </View>
          <Touchable
            role="checkbox"
            aria-label={getText('hearing.form.noResponseLabel', { field: label })}
            aria-checked={isNoResponse}
            onPress={() => onChange({ text, isNoResponse: !isNoResponse })}
            style={[styles.toggle, isNoResponse && styles.checked]}
          >
            <AppText
              variant="subhead"
              weight="semibold"
              color={isNoResponse ? 'onPrimaryFill' : 'onSurfaceVariant'}
            >
              {getText('hearing.form.noResponseShort')}
            </AppText>
          </Touchable>
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frequency: { width: '29%' },
  flexible: { flex: 1 },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.surfaceVariant,
  },
  checked: { backgroundColor: palette.primaryFill },
}));

import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Column } from '~/components/Column';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import type { ColorRole } from '~/theme/palettes';

interface Props {
  label: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorRole;
}

export function LabelledBar({ label, value, fraction, color }: Props) {
  return (
    <Column accessible aria-label={getText('common.labelledValue', { label, value })} gap="xxs">
      <Row isSpread gap="xxs">
        <AppText variant="subhead" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="subhead" weight="semibold" style={styles.text}>
          {value}
        </AppText>
      </Row>
      <ProgressBar fraction={fraction} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

import { StyleSheet } from 'react-native';

import { getText } from '~/i18n/getText';
import type { ColorRole } from '~/theme/palettes';
import type { TextVariant } from '~/theme/typography';

import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  /** Null shows a dash: a missing value is never shown as zero. */
  value: string | number | null;
  unit?: string;
  variant?: TextVariant;
  color?: ColorRole;
}

/** A headline number with its unit. */
export function Metric({ value, unit, variant = 'largeTitle', color }: Props) {
  return (
    <Row accessible align="baseline" gap="xxs" isWrapping style={styles.metric}>
      <AppText variant={variant} color={value === null ? 'onSurfaceVariant' : color}>
        {value ?? getText('common.missingValue')}
      </AppText>
      {!!unit && (
        <AppText variant="headline" color="onSurfaceVariant">
          {unit}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ metric: { columnGap: 6, rowGap: 0 } });

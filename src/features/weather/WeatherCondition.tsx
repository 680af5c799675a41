import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Icon, type IconName } from '~/components/Icon';
import { Row } from '~/components/Row';

interface Props {
  icon: IconName;
  label: string;
  value: string;
}

export function WeatherCondition({ icon, label, value }: Props) {
  return (
    <Row accessible isWrapping gap="xxs" style={styles.condition}>
      <Icon name={icon} size={18} />
      <Caption>{label}</Caption>
      <AppText variant="subhead" weight="semibold">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ condition: { flexShrink: 1 } });

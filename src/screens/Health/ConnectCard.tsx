import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { IconTile } from '~/components/IconTile';
import { Row } from '~/components/Row';
import { useHealthActions } from '~/features/health/useHealthActions';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

const BENEFITS = [
  { name: 'prefill', icon: 'moon' },
  { name: 'charts', icon: 'pulse' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

export function ConnectCard() {
  const { navigate } = useNavigation();
  const { isStacked } = useScreenLayout();
  const { storeName, enableHealth } = useHealthActions();
  return (
    <Card>
      <AppText role="heading" variant="title2">
        {getText('health.connect.title')}
      </AppText>
      <Caption>{getText('health.connect.message', { store: storeName })}</Caption>
      <Column gap="md" style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name} gap="sm">
            {!isStacked && <IconTile name={icon} />}
            <AppText variant="subhead" style={styles.benefitText}>
              {getText(`health.connect.${name}`)}
            </AppText>
          </Row>
        ))}
      </Column>
      <Button
        label={getText('health.connect.action', { store: storeName })}
        onPress={enableHealth}
      />
      <Button
        tone="text"
        shape="compact"
        label={getText('health.privacy')}
        onPress={() => navigate('Privacy')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: { marginVertical: SPACING.xs },
  benefitText: { flex: 1 },
});

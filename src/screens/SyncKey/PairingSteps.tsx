import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { Row } from '~/components/Row';
import { SectionHeader } from '~/components/SectionHeader';
import { getText } from '~/i18n/getText';

const STEPS = ['install', 'open', 'enter'] as const;

export function PairingSteps() {
  return (
    <>
      <SectionHeader title={getText('sync.key.stepsTitle')} />
      <Card>
        {STEPS.map((step, index) => (
          <Row key={step} accessible align="baseline" gap="sm">
            <AppText weight="bold" color="primary" style={styles.stepNumber}>
              {index + 1}
            </AppText>
            <Column isFlexible>
              <AppText>{getText(`sync.key.steps.${step}`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ stepNumber: { fontVariant: ['tabular-nums'] } });

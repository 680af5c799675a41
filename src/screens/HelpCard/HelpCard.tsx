import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { AttackButton } from '~/components/AttackButton';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { Icon } from '~/components/Icon';
import { PlainScreen } from '~/components/PlainScreen';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { CallContactButton } from './CallContactButton';

const STEPS = ['sit', 'still', 'stay'] as const;
const STEP_NUMBER_SIZE = 44;

/** Text for a bystander, readable at arm's length. */
export function HelpCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PlainScreen
      footer={
        <AttackButton isPrimary label={getText('common.close')} onPress={navigation.goBack} />
      }
    >
      <Column gap="lg" isFlexible style={styles.message}>
        <Column gap="xs">
          <AppText role="heading" variant="display" color="onPrimaryFill" style={styles.title}>
            {getText('help.title')}
          </AppText>
          <AppText variant="attackLabel" weight="medium">
            {getText('help.explanation')}
          </AppText>
        </Column>
        <Column gap="sm">
          {STEPS.map((step, index) => (
            <Row key={step} gap="md" accessible>
              <View style={styles.stepNumber}>
                <AppText variant="title3" color="primary">
                  {index + 1}
                </AppText>
              </View>
              <AppText variant="title1" weight="semibold" style={styles.flexibleText}>
                {getText(`help.steps.${step}`)}
              </AppText>
            </Row>
          ))}
        </Column>
      </Column>
      <Card style={styles.emergencyCard}>
        <Row>
          <Icon name="warning" color="warning" size={24} />
          <AppText role="heading" variant="title3" color="warning" style={styles.flexibleText}>
            {getText('help.emergencyTitle')}
          </AppText>
        </Row>
        <AppText variant="title3" weight="medium">
          {getText('help.emergencySigns')}
        </AppText>
      </Card>
      <CallContactButton />
    </PlainScreen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  message: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xxs },
  title: { letterSpacing: -1.6 },
  flexibleText: { flex: 1 },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.primaryContainer,
  },
  emergencyCard: { gap: SPACING.xs },
}));

import { useWindowDimensions } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Column } from '~/components/Column';
import { Icon } from '~/components/Icon';
import { LandscapeIllustration } from '~/components/LandscapeIllustration';
import { PlainScreen } from '~/components/PlainScreen';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import type { StepProps } from './StepProps';

/** The height that the text and the button need. The sky takes what is left. */
const CONTENT_HEIGHT = 500;
const MIN_SKY_HEIGHT = 110;
const MAX_SKY_HEIGHT = 380;

export function WelcomeStep({ onNext }: StepProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const skyHeight = Math.min(MAX_SKY_HEIGHT, Math.max(MIN_SKY_HEIGHT, height - CONTENT_HEIGHT));
  return (
    <PlainScreen
      background="primaryFill"
      illustration={<LandscapeIllustration skyHeight={skyHeight} sunSize={skyHeight * 0.44} />}
      footer={<Button tone="inverse" label={getText('onboarding.accept')} onPress={onNext} />}
    >
      <Column gap="xs" isFlexible>
        <AppText role="heading" variant="display" color="onPrimaryFill" align="center">
          {getText('common.appName')}
        </AppText>
        <AppText variant="title3" weight="regular" color="onPrimaryFill" align="center">
          {getText('onboarding.tagline')}
        </AppText>
      </Column>
      <Column gap="xs" style={styles.disclaimer}>
        <Row>
          <Icon name="information-circle" color="brand" size={22} />
          <AppText variant="headline" color="onPrimaryFill" style={styles.disclaimerTitle}>
            {getText('onboarding.disclaimerTitle')}
          </AppText>
        </Row>
        <AppText color="onPrimaryFill">{getText('onboarding.disclaimer')}</AppText>
      </Column>
    </PlainScreen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disclaimer: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: palette.primaryFillVariant,
  },
  disclaimerTitle: { flex: 1 },
}));

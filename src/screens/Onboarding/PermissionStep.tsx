import { attemptAsync } from 'es-toolkit/util';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/AppText';
import { BackButton } from '~/components/BackButton';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { Icon, type IconName } from '~/components/Icon';
import { LandscapeIllustration } from '~/components/LandscapeIllustration';
import { PlainScreen } from '~/components/PlainScreen';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import type { StepProps } from './StepProps';

const SKY_HEIGHT = 150;
const SUN_SIZE = 68;
const LAKE_EXTENSION_HEIGHT = 50;
/** How far the example card reaches up into the lake. */
const EXAMPLE_OVERLAP = 84;

interface Props extends StepProps {
  /** A card that shows what the permission enables. */
  example: ReactNode;
  title: string;
  message: string;
  assurances: string[];
  allowLabel: string;
  allowIcon: IconName;
  /** Shows the system prompt. Onboarding continues whatever its outcome. */
  requestPermission: () => Promise<unknown>;
}

export function PermissionStep(props: Props) {
  const { stepNumber, stepCount, onBack, onNext } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  async function requestAndContinue() {
    await attemptAsync(props.requestPermission);
    onNext();
  }

  return (
    <PlainScreen
      illustration={
        <View>
          <LandscapeIllustration skyHeight={top + SKY_HEIGHT} sunSize={SUN_SIZE} />
          <View style={styles.lakeExtension} />
          <Row isSpread style={[styles.navigationBar, { top }]}>
            <BackButton label={getText('common.back')} onPress={onBack} />
            <Caption variant="gridValue" weight="semibold">
              {getText('onboarding.stepCount', { stepNumber, stepCount })}
            </Caption>
          </Row>
        </View>
      }
      footer={
        <>
          <Button icon={props.allowIcon} label={props.allowLabel} onPress={requestAndContinue} />
          <Button tone="text" label={getText('common.notNow')} onPress={onNext} />
        </>
      }
    >
      <View aria-hidden style={styles.example}>
        {props.example}
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="largeTitle">
          {props.title}
        </AppText>
        <Caption variant="body">{props.message}</Caption>
        {props.assurances.map((assurance) => (
          <Row key={assurance} gap="sm">
            <Icon name="checkmark-circle" color="success" size={22} />
            <AppText weight="medium" style={styles.assurance}>
              {assurance}
            </AppText>
          </Row>
        ))}
      </Column>
    </PlainScreen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  lakeExtension: { height: LAKE_EXTENSION_HEIGHT, backgroundColor: palette.primaryFill },
  navigationBar: { position: 'absolute', left: SPACING.sm, right: SPACING.lg },
  example: { marginTop: -EXAMPLE_OVERLAP, pointerEvents: 'none' },
  text: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xxs },
  assurance: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/AppText';
import { Column } from '~/components/Column';
import { IconButton } from '~/components/IconButton';
import { LandscapeIllustration } from '~/components/LandscapeIllustration';
import { useContentWidthStyle } from '~/components/ScreenFrame';
import { TwoColumns } from '~/components/TwoColumns';
import { TIER_LIMITS } from '~/domain/entitlement';
import { useTier } from '~/features/entitlement/useTier';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { BenefitList } from './BenefitList';
import { PurchasePanel } from './PurchasePanel';

const SKY_HEIGHT = 124;
const SUN_SIZE = 72;

interface Props {
  route: { params: ReactNavigation.RootParamList['Paywall'] };
}

export function PaywallScreen({ route }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const contentWidthStyle = useContentWidthStyle(true);
  const isAtMedicationLimit = useTier() === 'free' && route.params?.reason === 'medicationLimit';
  return (
    <View style={styles.screen}>
      <View style={[styles.closeButton, { top: top + SPACING.xs, right: right + SPACING.md }]}>
        <IconButton
          tone="surface"
          icon="close"
          accessibilityLabel={getText('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView bounces={false}>
        <LandscapeIllustration skyHeight={top + SKY_HEIGHT} sunSize={SUN_SIZE} />
        <Column gap="xxs" style={styles.heading}>
          <AppText
            role="heading"
            variant="largeTitle"
            color="onPrimaryFill"
            align="center"
            style={styles.title}
          >
            {getText('paywall.title')}
          </AppText>
          {isAtMedicationLimit && (
            <AppText variant="subhead" color="onPrimaryFill" align="center">
              {getText('paywall.medicationLimit', { max: TIER_LIMITS.free.maxActiveMedications })}
            </AppText>
          )}
        </Column>
        <View
          style={[
            styles.sheet,
            { paddingBottom: bottom + SPACING.sm, paddingLeft: left, paddingRight: right },
          ]}
        >
          <View style={contentWidthStyle}>
            <TwoColumns first={<BenefitList />} second={<PurchasePanel />} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  closeButton: { position: 'absolute', zIndex: 1 },
  heading: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: RADII.card + SPACING.xl,
    backgroundColor: palette.primaryFill,
  },
  // The title overlaps the reflection at the lower edge of the illustration.
  title: { marginTop: -SPACING.xl },
  sheet: {
    marginTop: -RADII.card,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.background,
  },
}));

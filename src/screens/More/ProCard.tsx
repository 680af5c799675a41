import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Column } from '~/components/Column';
import { Icon } from '~/components/Icon';
import { Touchable } from '~/components/Touchable';
import { useTier } from '~/features/entitlement/useTier';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

const SUN_SIZE = 24;

export function ProCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useScreenLayout();
  if (useTier() === 'pro') return null;
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      <Column gap="xxs" style={styles.text}>
        <AppText variant="title2" color="onPrimaryFill">
          {getText('paywall.title')}
        </AppText>
        <AppText variant="subhead" color="onPrimaryFill">
          {getText('paywall.tagline')}
        </AppText>
      </Column>
      {!isNarrow && (
        <Column gap="xxs">
          <View style={styles.sun} />
          <View style={styles.horizon} />
        </Column>
      )}
      <Icon name="chevron-forward" size={18} color="onPrimaryFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: palette.primaryFill,
  },
  text: { flex: 1 },
  sun: {
    alignSelf: 'center',
    width: SUN_SIZE,
    height: SUN_SIZE,
    borderRadius: RADII.full,
    backgroundColor: palette.brand,
  },
  horizon: {
    width: 56,
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: palette.onPrimaryFill,
  },
}));

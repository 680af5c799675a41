import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Touchable } from '~/components/Touchable';
import { getText } from '~/i18n/getText';
import type { Plan } from '~/services/billing/BillingSource';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

interface Props {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, isSelected, isDisabled, onPress }: Props) {
  const styles = useStyles();
  const { period, priceText, monthlyPriceText } = plan;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row isSpread>
        <AppText variant="headline">{getText(`paywall.periods.${period}`)}</AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      </Row>
      <AppText variant="title2">{priceText}</AppText>
      <Caption>
        {monthlyPriceText
          ? getText('paywall.monthlyPrice', { price: monthlyPriceText })
          : getText(`paywall.billed.${period}`)}
      </Caption>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm + 2,
    borderWidth: 2,
    borderRadius: RADII.button,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));

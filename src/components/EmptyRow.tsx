import { View } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Without it, a row with `onPress` shows a chevron. */
  actionLabel?: string;
  onPress?: () => void;
}

/** The outlined row that replaces a card without data. */
export function EmptyRow({ icon, title, message, actionLabel, onPress }: Props) {
  const styles = useStyles();
  const { isStacked } = useScreenLayout();
  const action = !!actionLabel && (
    <AppText variant="headline" color="primary">
      {actionLabel}
    </AppText>
  );
  const content = (
    <>
      {!isStacked && <Icon name={icon} size={24} />}
      <Column style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <Caption>{message}</Caption>
        {isStacked && action}
      </Column>
      {!isStacked && action}
      {onPress && !actionLabel && <Icon name="chevron-forward" size={18} color="primary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: palette.divider,
  },
  text: { flex: 1, gap: 2 },
}));

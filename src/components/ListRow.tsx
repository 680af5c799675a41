import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SIZES, SPACING } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short value at the trailing edge. */
  detail?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  titleColor?: ColorRole;
  /** Shown at the trailing edge. In a row with `onPress`, it must not be a control. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, detail, icon, iconColor, titleColor, accessory, onPress } = props;
  const { isStacked } = useScreenLayout();
  const trailingContent = (
    <>
      {!!detail && <Caption>{detail}</Caption>}
      {accessory}
    </>
  );
  const content = (
    <>
      {icon && !isStacked && <IconTile name={icon} color={iconColor} />}
      <Column style={styles.text}>
        <AppText variant="headline" weight={subtitle ? 'semibold' : 'medium'} color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && <Caption>{subtitle}</Caption>}
        {isStacked && trailingContent}
      </Column>
      {!isStacked && trailingContent}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});

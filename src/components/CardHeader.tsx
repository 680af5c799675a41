import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  icon?: IconName;
  color?: ColorRole;
  /** Defaults to `color`. */
  titleColor?: ColorRole;
  detail?: string;
  accessory?: ReactNode;
  /** Makes the header a button with a chevron. */
  onPress?: () => void;
}

export function CardHeader({
  title,
  icon,
  color = 'primary',
  titleColor = color,
  detail,
  accessory,
  onPress,
}: Props) {
  const content = (
    <Row isSpread gap="xxs">
      <Row style={styles.shrinking}>
        {icon && <Icon name={icon} color={color} />}
        <AppText
          role={onPress ? undefined : 'heading'}
          variant="headline"
          color={titleColor}
          style={styles.shrinking}
        >
          {title}
        </AppText>
      </Row>
      <Row gap="xxs" style={styles.shrinking}>
        {!!detail && <Caption style={styles.shrinking}>{detail}</Caption>}
        {accessory}
      </Row>
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Row gap="xxs">
        <Column isFlexible>{content}</Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  // The negative margin keeps a 48-point target without making the header taller.
  button: { justifyContent: 'center', marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
});

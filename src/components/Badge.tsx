import { StyleSheet } from 'react-native';

import { usePalette } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { CONTAINER_TONES, type ContainerTone } from './containerTones';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  icon?: IconName;
  tone?: ContainerTone;
}

export function Badge({ label, icon, tone = 'primary' }: Props) {
  const { background, foreground } = CONTAINER_TONES[tone];
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText variant="footnote" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingVertical: SPACING.xxs,
    paddingHorizontal: SPACING.sm - 2,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});

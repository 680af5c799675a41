import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { usePalette } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { CONTAINER_TONES, type ContainerTone } from './containerTones';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const DEFAULT_ICONS: Record<ContainerTone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
};

interface Props {
  title?: string;
  message: string;
  tone?: ContainerTone;
  icon?: IconName;
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>[];
}

/** A message that stays on screen: a failure, a denied permission or a question. */
export function Banner({ title, message, tone = 'warning', icon, actions = [] }: Props) {
  const { background, foreground } = CONTAINER_TONES[tone];
  const { isStacked } = useScreenLayout();
  return (
    <Row
      align="flex-start"
      gap="sm"
      style={[styles.banner, { backgroundColor: usePalette()[background] }]}
    >
      {!isStacked && <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} size={22} />}
      <Column gap="xxs" style={styles.content}>
        {!!title && <AppText variant="headline">{title}</AppText>}
        <AppText variant="subhead" aria-live="polite">
          {message}
        </AppText>
        {actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                tone="surface"
                shape="pill"
                style={styles.action}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.button },
  content: { flex: 1 },
  actions: { marginTop: SPACING.xs },
  action: { flexShrink: 1 },
});

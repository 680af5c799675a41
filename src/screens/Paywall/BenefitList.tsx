import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { IconTile } from '~/components/IconTile';
import { Row } from '~/components/Row';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

const BENEFITS = [
  { key: 'triggers', icon: 'stats-chart' },
  { key: 'report', icon: 'document-text' },
  { key: 'limits', icon: 'medkit' },
  { key: 'sync', icon: 'cloud' },
] as const;

export function BenefitList() {
  const { isStacked } = useScreenLayout();
  return (
    <Column gap="md" style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} accessible gap="sm">
          {!isStacked && <IconTile name={icon} />}
          <Column isFlexible>
            <AppText variant="headline">{getText(`paywall.benefits.${key}.title`)}</AppText>
            <Caption>{getText(`paywall.benefits.${key}.message`)}</Caption>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.xxs, paddingBottom: SPACING.md },
});

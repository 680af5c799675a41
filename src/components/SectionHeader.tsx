import { StyleSheet } from 'react-native';

import { SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row isSpread align="baseline" gap="xxs" style={styles.header}>
      <AppText role="heading" variant="title3" weight="bold" style={styles.title}>
        {title}
      </AppText>
      {!!detail && <Caption>{detail}</Caption>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxs },
  title: { flexShrink: 1 },
});

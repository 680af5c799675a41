import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Column } from '~/components/Column';
import { Row } from '~/components/Row';
import { SPACING } from '~/theme/metrics';

const BULLET = '•';

export function ArticleList({ items, isOrdered }: { items: string[]; isOrdered?: boolean }) {
  return (
    <Column role="list" gap="sm">
      {items.map((item, index) => (
        <Row key={item} accessible role="listitem" align="flex-start">
          <AppText aria-hidden={!isOrdered} weight="bold" color="primary" style={styles.marker}>
            {isOrdered ? index + 1 : BULLET}
          </AppText>
          <AppText style={styles.text}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: SPACING.sm, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});

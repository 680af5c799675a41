import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Banner } from '~/components/Banner';
import type { ArticleBlock } from '~/i18n/ArticleContent';
import { SPACING } from '~/theme/metrics';

import { ArticleList } from './ArticleList';
import { ArticleTable } from './ArticleTable';
import { ExampleAudiogram } from './ExampleAudiogram';

export function ArticleBlockView({ block }: { block: ArticleBlock }) {
  switch (block.kind) {
    case 'heading':
      return (
        <AppText role="heading" variant="title2" style={[styles.inset, styles.heading]}>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <AppText style={styles.inset}>{block.text}</AppText>;
    case 'bullets':
    case 'steps':
      return (
        <View style={styles.inset}>
          <ArticleList items={block.items} isOrdered={block.kind === 'steps'} />
        </View>
      );
    case 'evidence':
      return <Banner tone="primary" icon="flask" title={block.title} message={block.text} />;
    case 'urgent':
      return <Banner title={block.title} message={block.text} />;
    case 'audiogram':
      return <ExampleAudiogram title={block.title} caption={block.caption} />;
    case 'table':
      return <ArticleTable title={block.title} rows={block.rows} />;
  }
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xxs },
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { Row } from '~/components/Row';
import { Touchable } from '~/components/Touchable';
import { ARTICLE_ARTWORK } from '~/features/articles/articleArtwork';
import { ARTICLES, type ArticleId } from '~/features/articles/articleCatalog';
import { formatReadingTime } from '~/features/articles/formatReadingTime';
import { usePalette } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';
import { applyOpacity } from '~/theme/palettes';

import { ArticleMotif } from './ArticleMotif';

const THUMBNAIL_SIZE = 88;

export function ArticleCard({ articleId, onPress }: { articleId: ArticleId; onPress: () => void }) {
  const article = ARTICLES[articleId];
  const { color } = ARTICLE_ARTWORK[articleId];
  const backgroundColor = applyOpacity(usePalette()[color], 0.12);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Row gap="sm" canStack>
          <View aria-hidden style={[styles.thumbnail, { backgroundColor }]}>
            <ArticleMotif articleId={articleId} size={THUMBNAIL_SIZE} />
          </View>
          <Column gap="xxs" isFlexible>
            <AppText variant="headline">{article.title}</AppText>
            <Caption>{article.summary}</Caption>
            <AppText variant="footnote" weight="semibold" color={color}>
              {formatReadingTime(article)}
            </AppText>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.sm },
  thumbnail: { alignItems: 'center', borderRadius: RADII.button },
});

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARTICLE_ARTWORK } from '~/features/articles/articleArtwork';
import type { ArticleId } from '~/features/articles/articleCatalog';
import { usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';
import { applyOpacity } from '~/theme/palettes';

import { ArticleMotif } from './ArticleMotif';

const COVER_HEIGHT = 150;
const FAR_HILLS = 'M0 40V14Q14 6 28 24T50 38T74 26T100 10V40Z';
const NEAR_HILLS = 'M0 40V28Q14 24 30 36T66 39T100 26V40Z';

export function ArticleCover({ articleId }: { articleId: ArticleId }) {
  const color = usePalette()[ARTICLE_ARTWORK[articleId].color];
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 40" preserveAspectRatio="none">
          <Path d={FAR_HILLS} fill={color} opacity={0.1} />
          <Path d={NEAR_HILLS} fill={color} opacity={0.14} />
        </Svg>
      </View>
      <ArticleMotif articleId={articleId} size={COVER_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', borderRadius: RADII.card, overflow: 'hidden' },
});

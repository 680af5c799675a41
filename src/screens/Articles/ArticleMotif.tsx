import Svg, { Circle, Path } from 'react-native-svg';

import { ARTICLE_ARTWORK, MOTIF_SIZE } from '~/features/articles/articleArtwork';
import type { ArticleId } from '~/features/articles/articleCatalog';
import { usePalette } from '~/theme/appTheme';

export function ArticleMotif({ articleId, size }: { articleId: ArticleId; size: number }) {
  const palette = usePalette();
  const { color, sun, path } = ARTICLE_ARTWORK[articleId];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MOTIF_SIZE} ${MOTIF_SIZE}`}>
      <Circle {...sun} fill={palette.illustrationSun} opacity={0.45} />
      <Path
        d={path}
        fill="none"
        stroke={palette[color]}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

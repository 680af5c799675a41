import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Column } from '~/components/Column';
import { ListGroup } from '~/components/ListGroup';
import { Screen } from '~/components/Screen';
import { SectionHeader } from '~/components/SectionHeader';
import { ARTICLES, getNextArticleId, type ArticleId } from '~/features/articles/articleCatalog';
import { formatReadingTime } from '~/features/articles/formatReadingTime';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { ArticleBlockView } from './ArticleBlockView';
import { ArticleCard } from './ArticleCard';
import { ArticleCover } from './ArticleCover';
import { ArticleList } from './ArticleList';
import { CitationRow } from './CitationRow';

export function ArticleScreen({ route }: { route: { params: { articleId: ArticleId } } }) {
  const { navigate } = useNavigation();
  const { articleId } = route.params;
  const article = ARTICLES[articleId];
  const nextArticleId = getNextArticleId(articleId);
  return (
    // The key resets the scroll position when the next article replaces this one.
    <Screen
      key={articleId}
      back={{ label: getText('more.articles') }}
      overline={formatReadingTime(article)}
      title={article.title}
      subtitle={article.summary}
    >
      <ArticleCover articleId={articleId} />
      <Card>
        <CardHeader title={getText('articles.keyPoints')} />
        <ArticleList items={article.keyPoints} />
      </Card>
      <Column gap="md" style={styles.body}>
        {article.blocks.map((block, index) => (
          <ArticleBlockView key={index} block={block} />
        ))}
      </Column>
      <SectionHeader title={getText('articles.sources')} />
      <ListGroup hasIcons={false}>
        {article.citations.map((citation) => (
          <CitationRow key={citation.url} {...citation} />
        ))}
      </ListGroup>
      <Caption variant="footnote" style={styles.note}>
        {getText('articles.sourcesNote')}
      </Caption>
      <Caption variant="footnote" style={styles.note}>
        {getText('articles.disclaimer')}
      </Caption>
      {nextArticleId && (
        <>
          <SectionHeader title={getText('articles.readNext')} />
          <ArticleCard
            articleId={nextArticleId}
            onPress={() => navigate('Article', { articleId: nextArticleId })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { marginVertical: SPACING.xs },
  note: { paddingHorizontal: SPACING.xxs },
});

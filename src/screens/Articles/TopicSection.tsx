import { useNavigation } from '@react-navigation/native';

import { SectionHeader } from '~/components/SectionHeader';
import { ARTICLE_IDS_BY_TOPIC, type ArticleTopic } from '~/features/articles/articleCatalog';
import { getText } from '~/i18n/getText';

import { ArticleCard } from './ArticleCard';

export function TopicSection({ topic }: { topic: ArticleTopic }) {
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title={getText(`articles.topics.${topic}`)} />
      {ARTICLE_IDS_BY_TOPIC[topic].map((articleId) => (
        <ArticleCard
          key={articleId}
          articleId={articleId}
          onPress={() => navigate('Article', { articleId })}
        />
      ))}
    </>
  );
}

import type { ArticleId } from '~/features/articles/articleCatalog';
import { ArticleScreen } from '~/screens/Articles/ArticleScreen';
import { ArticlesScreen } from '~/screens/Articles/ArticlesScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Articles: undefined;
      Article: { articleId: ArticleId };
    }
  }
}

export const articleRoutes: StackRoute[] = [
  { name: 'Articles', component: ArticlesScreen },
  { name: 'Article', component: ArticleScreen },
];

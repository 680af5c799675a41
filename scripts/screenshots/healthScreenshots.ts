import { ARTICLES } from '~/features/articles/articleCatalog';

import { openTab, pressControl, type Screenshot } from './Screenshot';

const openArticles = [openTab('More'), pressControl('Articles')];

export const healthScreenshots: Screenshot[] = [
  { name: 'articles', query: 'scenario=empty', steps: openArticles },
  ...Object.entries(ARTICLES).map(([articleId, { title }]) => ({
    name: `article-${articleId}`,
    query: 'scenario=empty',
    steps: [...openArticles, pressControl(title)],
  })),
];

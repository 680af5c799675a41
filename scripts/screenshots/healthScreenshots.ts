import { ARTICLES } from '~/features/articles/articleCatalog';

import { openTab, pressControl, waitForText, type Screenshot } from './Screenshot';

const openArticles = [openTab('More'), pressControl('Articles')];
const openHealth = [openTab('More'), pressControl('Health data')];
const connectHealth = [...openHealth, pressControl(/^Connect /)];
const enableInSettings = [
  openTab('More'),
  pressControl('Settings'),
  pressControl('Read from', 'switch'),
];

export const healthScreenshots: Screenshot[] = [
  { name: 'health-connect', query: 'scenario=empty', steps: openHealth },
  { name: 'health-month', query: 'scenario=typical-year', steps: openHealth },
  { name: 'health-one-value', query: 'scenario=one-entry', steps: openHealth },
  {
    name: 'health-week',
    query: 'scenario=empty&flags=health-connect',
    steps: [...connectHealth, pressControl('7 days', 'radio')],
  },
  {
    name: 'health-locked',
    query: 'scenario=typical-year',
    steps: [...openHealth, pressControl('One year', 'radio')],
  },
  {
    name: 'health-year',
    query: 'scenario=paid',
    steps: [...openHealth, pressControl('One year', 'radio')],
  },
  {
    name: 'health-all',
    query: 'scenario=ten-years',
    steps: [...openHealth, pressControl('All time', 'radio'), waitForText('steps average')],
  },
  { name: 'health-empty', query: 'scenario=empty&permission=denied', steps: connectHealth },
  {
    name: 'health-denied',
    query: 'scenario=empty&permission=denied&flags=health-connect',
    steps: connectHealth,
  },
  {
    name: 'health-unavailable',
    query: 'scenario=empty&flags=health-connect,health-unavailable',
    steps: connectHealth,
  },
  { name: 'health-reading', query: 'scenario=empty&flags=health-hangs', steps: connectHealth },
  { name: 'health-failed', query: 'scenario=one-entry&flags=health-fails', steps: connectHealth },
  { name: 'health-settings', query: 'scenario=empty', steps: enableInSettings },
  {
    name: 'health-settings-denied',
    query: 'scenario=empty&permission=denied&flags=health-connect',
    steps: enableInSettings,
  },
  {
    name: 'health-prefill',
    query: 'scenario=empty',
    steps: [...connectHealth, pressControl(/More/), openTab('Today'), pressControl(/^Daily log/)],
  },
  { name: 'health-onboarding', query: 'scenario=first-run', steps: [pressControl('I understand')] },
  { name: 'articles', query: 'scenario=empty', steps: openArticles },
  ...Object.entries(ARTICLES).map(([articleId, { title }]) => ({
    name: `article-${articleId}`,
    query: 'scenario=empty',
    steps: [...openArticles, pressControl(title)],
  })),
];

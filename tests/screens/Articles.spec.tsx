import { screen } from '@testing-library/react-native';

import { ARTICLES } from '~/features/articles/articleCatalog';

import { openTab, pressControl, renderApp } from '../support/renderApp';

async function openArticles() {
  const device = await renderApp();
  await openTab('More');
  await pressControl('Articles');
  return device;
}

it('lists eight articles, each with its reading time', async () => {
  await openArticles();

  expect(screen.getAllByRole('button', { name: /\d min read/ })).toHaveLength(8);
});

it('shows the text of an article', async () => {
  await openArticles();

  await pressControl('Salt and sodium');

  expect(screen.getByText('The evidence is weak')).toBeOnTheScreen();
});

it('illustrates the hearing article with an audiogram that is marked as an example', async () => {
  await openArticles();

  await pressControl('Reading a hearing test');

  expect(screen.getByText('A made-up example')).toBeOnTheScreen();
});

it('opens a source in the browser', async () => {
  const device = await openArticles();
  const [citation] = ARTICLES.salt.citations;
  await pressControl('Salt and sodium');

  await pressControl(citation.title, 'link');

  expect(device.linkSource.openedUrls).toEqual([citation.url]);
});

it('reports a source that cannot be opened', async () => {
  const device = await openArticles();
  jest.spyOn(device.linkSource, 'openUrl').mockRejectedValue(new Error('No activity found'));
  await pressControl('Salt and sodium');

  await pressControl(ARTICLES.salt.citations[0].title, 'link');

  expect(screen.getByText('That link couldn’t be opened on this phone.')).toBeOnTheScreen();
});

it('returns to the list from an article that was opened by Read next', async () => {
  await openArticles();
  await pressControl('Salt and sodium');
  await pressControl('Caffeine, alcohol, sleep and stress');

  await pressControl(/Articles/);

  expect(screen.getByRole('heading', { name: 'The basics' })).toBeOnTheScreen();
});

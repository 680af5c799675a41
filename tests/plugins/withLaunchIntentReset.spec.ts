import withLaunchIntentReset from '../../plugins/withLaunchIntentReset';
import { applyMainActivityMod, MAIN_ACTIVITY } from '../support/mainActivity';

const applyPlugin = (contents) =>
  applyMainActivityMod(withLaunchIntentReset({ name: 'App', slug: 'app' }), contents);

it('replaces a replayed intent before React Native reads it', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /LAUNCHED_FROM_HISTORY[^]*Intent\.ACTION_MAIN\)\s+}\s+super\.onCreate/,
  );
});

it('changes nothing when applied again', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});

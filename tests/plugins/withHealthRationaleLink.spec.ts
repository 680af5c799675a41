import withHealthRationaleLink from '../../plugins/withHealthRationaleLink';
import { applyMainActivityMod, MAIN_ACTIVITY } from '../support/mainActivity';

function applyPlugin(contents) {
  const config = withHealthRationaleLink({ name: 'App', slug: 'app' }, { url: 'app://privacy' });
  return applyMainActivityMod(config, contents);
}

it('converts the launch intent before React Native reads it', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /convertRationaleToLink\(intent\)\s+super\.onCreate/,
  );
});

it('adds the conversion to the given url at the end of the class', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /Uri\.parse\("app:\/\/privacy"\)\s+}\s+}\s+}\n$/,
  );
});

it('changes nothing when applied again', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});

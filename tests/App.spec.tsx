import { screen } from '@testing-library/react-native';

import { createTestDevice } from './support/createTestDevice';
import { launchApp, pressControl } from './support/renderApp';

it('asks for an update when the diary has a newer schema version', async () => {
  const device = createTestDevice();
  device.storage.setString('meta', 'schemaVersion', '2');

  await launchApp(device);

  expect(screen.getByText('Update Stillpoint')).toBeVisible();
});

it('recovers from a rendering error when the user tries again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  const listKeys = jest.spyOn(device.storage, 'listKeys').mockImplementation(() => {
    throw new Error('EIO');
  });
  await launchApp(device);
  listKeys.mockRestore();

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Start episode' })).toBeVisible();
});

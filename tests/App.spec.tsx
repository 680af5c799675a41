import { screen } from '@testing-library/react-native';

import { createTestDevice } from './support/createTestDevice';
import { launchApp, openTab, renderApp } from './support/renderApp';

it('opens a tab', async () => {
  await renderApp();

  await openTab('More');

  expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
});

it('asks for an update when the diary has a newer schema version', async () => {
  const device = createTestDevice();
  device.storage.setString('meta', 'schemaVersion', '2');

  await launchApp(device);

  expect(screen.getByText('Update Stillpoint')).toBeVisible();
});

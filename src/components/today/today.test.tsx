import { press, renderApp, restartApp } from '@test-support/render-app';
import { screen } from 'expo-router/testing-library';

it('keeps a log across a restart', async () => {
  await renderApp();
  await press('Fajr: Mosque', 'checkbox');
  await restartApp();
  expect(screen.getByRole('checkbox', { name: 'Fajr: Mosque' })).toBeChecked();
});

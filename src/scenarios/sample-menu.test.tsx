import { registerSampleMenu } from '@dev/register-sample-menu';
import { renderApp, restartApp } from '@test-support/render-app';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { act, screen } from 'expo-router/testing-library';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

it('replaces the data of a running app with the chosen sample and reloads', async () => {
  await renderApp();
  await registerSampleMenu(jest.fn());
  const menuItem = registerDevMenuItems.mock.lastCall[0].find(({ name }) => name.endsWith('one-month'));

  await act(menuItem.callback);
  await restartApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('radio', { name: 'Yesterday: 5 of 5 prayed' })).toBeOnTheScreen();
});

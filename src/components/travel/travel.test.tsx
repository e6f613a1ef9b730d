import { RIYADH } from '@dev/sample-data/locations';
import { advanceTime, pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { screen } from 'expo-router/testing-library';

import { findNearestCity } from '@/lib/cities/find-nearest-city';
import { KM_PER_LATITUDE_DEGREE } from '@/lib/geo';
import { MINUTE_MS } from '@/lib/time';
import { useLocationStore } from '@/stores/location-store';
import { useSettingsStore } from '@/stores/settings-store';

jest.mock('@/lib/cities/find-nearest-city', () => ({
  findNearestCity: jest.fn(jest.requireActual('@/lib/cities/find-nearest-city').findNearestCity),
}));

const JEDDAH = { lat: 21.54, lng: 39.17 };
const CAIRO = { lat: 30.0626, lng: 31.2497 };
const UMM_AL_QURA_METHOD_ID = 4;
const EGYPTIAN_METHOD_ID = 2;

const queryBanner = () => screen.queryByText(/^Update times for/);
const getSavedLocation = () => useLocationStore.getState().location;
const moveNorth = ({ lat, lng }, distanceKm) => ({ lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng });

function renderAppAt(coordinates) {
  return renderApp({
    prepare: ({ location }) => Object.assign(location, { isGranted: true, result: { coordinates } }),
  });
}

async function resumeAppAt(standIns, coordinates) {
  standIns.location.result = { coordinates };
  await resumeApp();
}

describe('detection', () => {
  it('shows no banner 79 km from the saved location', async () => {
    await renderAppAt(moveNorth(RIYADH, 79));
    expect(queryBanner()).toBeNull();
  });

  it('shows the banner 81 km from the saved location', async () => {
    await renderAppAt(moveNorth(RIYADH, 81));
    expect(queryBanner()).toBeOnTheScreen();
  });

  it('does not query the city table within 80 km', async () => {
    findNearestCity.mockClear();
    await renderAppAt(moveNorth(RIYADH, 79));
    expect(findNearestCity).not.toHaveBeenCalled();
  });

  it('names the new city on returning to the foreground', async () => {
    await resumeAppAt(await renderAppAt(RIYADH), JEDDAH);
    expect(screen.getByText('Update times for Jeddah?')).toBeOnTheScreen();
  });

  it('names no city at sea', async () => {
    await renderAppAt({ lat: 10, lng: 62 });
    expect(screen.getByText('Update times for your current location?')).toBeOnTheScreen();
  });

  it('removes the banner after a return to the saved location', async () => {
    await resumeAppAt(await renderAppAt(JEDDAH), RIYADH);
    expect(queryBanner()).toBeNull();
  });

  it('never prompts for permission', async () => {
    const { location } = await renderApp();
    await resumeApp();
    expect(location.promptCount).toBe(0);
  });

  it('ignores a position that resolves after a newer one', async () => {
    const { location } = await renderAppAt(RIYADH);
    jest
      .spyOn(location, 'getPositionSilently')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 1_000, { coordinates: JEDDAH })),
      );
    await resumeApp();
    await resumeApp();
    await advanceTime(1_000);
    expect(queryBanner()).toBeNull();
  });
});

describe('Update', () => {
  it('saves the position', async () => {
    await renderAppAt(JEDDAH);
    await pressControl('Update');
    expect(getSavedLocation()).toMatchObject({ ...JEDDAH, city: { en: 'Jeddah' } });
  });

  it('removes the banner', async () => {
    await renderAppAt(JEDDAH);
    await pressControl('Update');
    expect(queryBanner()).toBeNull();
  });

  it('keeps the method in another country', async () => {
    await renderAppAt(CAIRO);
    await pressControl('Update');
    expect(useSettingsStore.getState().methodId).toBe(UMM_AL_QURA_METHOD_ID);
  });

  it('changes to the country’s method on request', async () => {
    await renderAppAt(CAIRO);
    await pressControl('Update with method');
    expect(useSettingsStore.getState().methodId).toBe(EGYPTIAN_METHOD_ID);
    expect(getSavedLocation()).toMatchObject(CAIRO);
  });
});

describe('Dismiss', () => {
  it('hides the banner across a restart', async () => {
    await renderAppAt(JEDDAH);
    await pressControl('Dismiss');
    await restartApp();
    expect(queryBanner()).toBeNull();
  });

  it.each([
    [79, false],
    [81, true],
  ])('%i km from the dismissal, shows the banner: %s', async (distanceKm, isExpected) => {
    const standIns = await renderAppAt(JEDDAH);
    await pressControl('Dismiss');
    await resumeAppAt(standIns, moveNorth(JEDDAH, distanceKm));
    expect(queryBanner() !== null).toBe(isExpected);
  });

  it('does not apply to a later trip to the same city', async () => {
    const standIns = await renderAppAt(JEDDAH);
    await pressControl('Dismiss');
    await resumeAppAt(standIns, RIYADH);
    await resumeAppAt(standIns, JEDDAH);
    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('a device time zone that changes after the position', () => {
  it('is saved if it changes before Update', async () => {
    const { system } = await renderAppAt(CAIRO);
    system.timeZone = 'Africa/Cairo';
    await pressControl('Update');
    expect(getSavedLocation().tz).toBe('Africa/Cairo');
  });

  it('is saved within a minute if it changes after Update', async () => {
    const { system } = await renderAppAt(CAIRO);
    await pressControl('Update');
    system.timeZone = 'Africa/Cairo';
    await advanceTime(MINUTE_MS);
    expect(getSavedLocation().tz).toBe('Africa/Cairo');
  });

  it('is saved at the next launch', async () => {
    const { system } = await renderAppAt(CAIRO);
    await pressControl('Update');
    system.timeZone = 'Africa/Cairo';
    await restartApp();
    expect(getSavedLocation().tz).toBe('Africa/Cairo');
  });

  it('is not applied to a location that the user has left', async () => {
    const standIns = await renderAppAt(JEDDAH);
    await pressControl('Update');
    standIns.system.timeZone = 'Africa/Cairo';
    await resumeAppAt(standIns, CAIRO);
    expect(getSavedLocation().tz).toBe('Asia/Riyadh');
  });

  it('is not applied to a location that did not come from the banner', async () => {
    const { system } = await renderAppAt(RIYADH);
    system.timeZone = 'Asia/Jakarta';
    await resumeApp();
    expect(getSavedLocation().tz).toBe('Asia/Riyadh');
  });
});

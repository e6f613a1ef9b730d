import { RIYADH } from '@dev/sample-data/locations';
import { pressControl, renderApp, resumeApp } from '@test-support/render-app';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

const RIYADH_BEARING = 244;

function renderQibla(prepare?) {
  return renderApp({ path: '/qibla', prepare });
}

function renderQiblaAt(coordinates) {
  return renderQibla(({ location }) => Object.assign(location, { isGranted: true, result: { coordinates } }));
}

describe('origin', () => {
  it('is the saved location without a position', async () => {
    await renderQibla();
    expect(screen.getByLabelText('244° from true north')).toBeOnTheScreen();
    expect(screen.getByLabelText('790 km to the Kaaba')).toBeOnTheScreen();
    expect(screen.getByText('From your saved location: Riyadh')).toBeOnTheScreen();
  });

  it('is the device’s position when there is one', async () => {
    await renderQiblaAt({ lat: -6.2088, lng: 106.8456 });
    expect(screen.getByLabelText('295° from true north')).toBeOnTheScreen();
    expect(screen.getByText('From your current location')).toBeOnTheScreen();
  });

  it('asks for the position when only the saved location is beside the Kaaba', async () => {
    await renderApp({ path: '/qibla', location: { ...RIYADH, lat: 21.4266, lng: 39.8256 } });
    expect(screen.getByText('Your current location is needed')).toBeOnTheScreen();
  });

  it('gives no bearing at the Kaaba', async () => {
    await renderQiblaAt({ lat: 21.4225, lng: 39.8262 });
    expect(screen.getByText('Beside the Kaaba')).toBeOnTheScreen();
    expect(screen.queryByText('from true north')).toBeNull();
  });
});

describe('guidance', () => {
  it.each([
    [180, 'Turn right'],
    [300, 'Turn left'],
    [RIYADH_BEARING, 'You are facing the Qibla'],
  ])('at a heading of %i° is "%s"', async (degrees, expected) => {
    await renderQibla(({ heading }) => heading.setHeading(degrees));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('plays one haptic for noisy readings around the bearing', async () => {
    const { heading, haptics } = await renderQibla();
    for (const offset of [-2, -4, -2, 4, 0]) await act(() => heading.setHeading(RIYADH_BEARING + offset));
    expect(haptics.playedKinds).toEqual(['success']);
  });

  it('reaches a screen reader when it changes', async () => {
    const { heading } = await renderQibla();
    await act(() => heading.setHeading(300));
    if (Platform.OS === 'ios')
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Turn left');
    else expect(screen.getByText('Turn left')).toHaveProp('aria-live', 'polite');
  });

  it('is replaced by the calibration hint at low accuracy', async () => {
    const { haptics } = await renderQibla(({ heading }) => heading.setHeading(RIYADH_BEARING, 'low'));
    expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
    expect(haptics.playedKinds).toEqual([]);
  });

  it('comes with a calibration hint at medium accuracy', async () => {
    await renderQibla(({ heading }) => heading.setHeading(180, 'medium'));
    expect(screen.getByText('Turn right')).toBeOnTheScreen();
    expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  });
});

describe('without a heading', () => {
  it.each(['unavailable', 'permissionRequired', 'permissionBlocked'])(
    'shows the bearing for %s',
    async (failure) => {
      await renderQibla(({ heading }) => heading.setFailure(failure));
      expect(screen.getByText('Compass unavailable')).toBeOnTheScreen();
      expect(screen.getByLabelText('244° from true north')).toBeOnTheScreen();
    },
  );

  it('starts the compass once permission is granted', async () => {
    await renderQibla(({ heading }) => heading.setFailure('permissionRequired'));
    await pressControl('Allow location');
    expect(screen.getByText('Turn right')).toBeOnTheScreen();
  });

  it('opens the system settings for a blocked permission', async () => {
    const { system } = await renderQibla(({ heading }) => heading.setFailure('permissionBlocked'));
    await pressControl('Open phone settings');
    expect(system.openSettingsCount).toBe(1);
  });

  it('shows that it is searching after a retry', async () => {
    const { heading } = await renderQibla(({ heading }) => heading.setFailure('unavailable'));
    jest.spyOn(heading, 'watchHeading').mockReturnValue(() => undefined);
    await pressControl('Try again');
    expect(screen.getByText('Finding your direction')).toBeOnTheScreen();
  });

  it('restarts the sensor on returning to the foreground', async () => {
    const { heading } = await renderQibla(({ heading }) => heading.setFailure('permissionBlocked'));
    const watchSpy = jest.spyOn(heading, 'watchHeading');
    await resumeApp();
    expect(watchSpy).toHaveBeenCalledTimes(1);
  });
});

it('stops the sensor on leaving the screen', async () => {
  const { heading } = await renderQibla();
  expect(heading.listeners.size).toBe(1);
  await pressControl('Back');
  expect(heading.listeners.size).toBe(0);
});

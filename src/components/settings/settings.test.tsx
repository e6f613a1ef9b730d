import { RIYADH } from '@dev/sample-data/locations';
import { pressControl, renderApp, restartApp } from '@test-support/render-app';
import { selectCairo } from '@test-support/user-actions';
import { act, screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/lib/settings';
import { useLocationStore } from '@/stores/location-store';
import { useSettingsStore } from '@/stores/settings-store';
import { COLORS } from '@/theme';

const DEFAULT_TIME_LABELS = [
  'Fajr 5:17 AM',
  'Sunrise 6:39 AM',
  'Dhuhr 12:01 PM',
  'Asr 3:03 PM',
  'Maghrib 5:23 PM',
  'Isha 6:53 PM',
];

function listShownTimes() {
  return screen.getAllByLabelText(/^\w+ \d+:\d\d [AP]M$/).map(({ props }) => props['aria-label']);
}

describe('Prayer Settings', () => {
  it('acceptance check 2: Hanafi moves Asr later and no other time', async () => {
    await renderApp({ path: '/settings/prayer' });
    expect(listShownTimes()).toEqual(DEFAULT_TIME_LABELS);
    await pressControl(/^Asr time/);
    await pressControl(/^Hanafi/, 'radio');
    expect(listShownTimes()).toEqual(DEFAULT_TIME_LABELS.with(3, 'Asr 3:47 PM'));
  });

  it('moves Fajr 3 minutes later, and no other time, for an offset of +3', async () => {
    await renderApp({ path: '/settings/prayer' });
    for (let index = 0; index < 3; index += 1) await pressControl('Increase Fajr minutes');
    expect(listShownTimes()).toEqual(DEFAULT_TIME_LABELS.with(0, 'Fajr 5:20 AM'));
  });

  it('stops an offset at 30 minutes', async () => {
    await renderApp({
      path: '/settings/prayer',
      settings: { offsets: { ...DEFAULT_SETTINGS.offsets, isha: 30 } },
    });
    expect(screen.getByRole('button', { name: 'Increase Isha minutes' })).toBeDisabled();
  });

  it('says when an offset is clamped', async () => {
    await renderApp({
      path: '/settings/prayer',
      now: '2027-06-21 12:00',
      location: { ...RIYADH, lat: 64.15, lng: -21.94, tz: 'Atlantic/Reykjavik' },
      settings: {
        methodId: 1,
        highLatitudeRule: 'seventhOfNight',
        offsets: { ...DEFAULT_SETTINGS.offsets, isha: -30 },
      },
    });
    expect(screen.getByText(/Limited today/)).toBeOnTheScreen();
  });

  it('offers 15 methods', async () => {
    await renderApp({ path: '/settings/prayer' });
    await pressControl(/^Calculation method/);
    expect(screen.getAllByRole('radio')).toHaveLength(15);
  });

  it('states the Ramadan rule of Umm al-Qura', async () => {
    await renderApp({ path: '/settings/prayer' });
    expect(screen.getByText(/120 minutes after it in Ramadan/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep my method', 'Umm al-Qura'],
    ['Use this method', 'Egyptian General Authority of Survey'],
  ])('after a move to Egypt and "%s", uses %s', async (answer, expectedMethod) => {
    await renderApp({ path: '/settings/prayer' });
    await pressControl(/^City/);
    await selectCairo();
    await pressControl(answer);
    expect(screen.getByText(expectedMethod)).toBeOnTheScreen();
  });

  it('ignores a position that arrives after a city was selected', async () => {
    const { location } = await renderApp({ path: '/settings/city' });
    let resolvePosition;
    location.requestPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    await pressControl('Use my location');
    await selectCairo();
    await act(async () => resolvePosition(location.result));
    expect(useLocationStore.getState().location.city.en).toBe('Cairo');
  });
});

describe('Settings', () => {
  it('switches language and direction without a restart', async () => {
    await renderApp({ path: '/settings' });
    await pressControl('العربية', 'radio');
    expect(screen.getByText('الإعدادات')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('overrides the system theme', async () => {
    await renderApp({ path: '/settings' });
    await pressControl('Dark', 'radio');
    expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS.dark.textPrimary });
  });

  it('applies Western digits to Today', async () => {
    await renderApp({ language: 'ar' });
    await pressControl('الإعدادات');
    await pressControl('مغربية 123', 'radio');
    await pressControl('رجوع');
    expect(screen.getByRole('radio', { name: 'اليوم: صلّيت 0 من 5' })).toBeOnTheScreen();
  });

  it('keeps a change across a restart', async () => {
    await renderApp({ path: '/settings' });
    await pressControl('Dark', 'radio');
    await restartApp();
    expect(useSettingsStore.getState().theme).toBe('dark');
  });

  it('states in About that no scholar has reviewed the content', async () => {
    await renderApp({ path: '/settings' });
    await pressControl('About Deemah');
    expect(screen.getByText(/No scholar has reviewed them/)).toBeOnTheScreen();
  });
});

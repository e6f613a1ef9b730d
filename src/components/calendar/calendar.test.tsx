import { pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { calculatePrayerTimes } from '@/lib/prayer-times';
import { getFormatter } from '@/stores/formatter';
import { useLocationStore } from '@/stores/location-store';
import { useSettingsStore } from '@/stores/settings-store';

import { DayCell } from './DayCell';

jest.mock('./DayCell', () => ({ DayCell: jest.fn(jest.requireActual('./DayCell').DayCell) }));

const renderCalendar = (options = {}) => renderApp({ path: '/calendar', ...options });
const getSelectedDay = () => screen.getByRole('radio', { checked: true });

async function swipeMonth(translationX) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX }]),
  );
}

it('opens on today in its Hijri month', async () => {
  await renderCalendar();
  expect(getSelectedDay()).toHaveAccessibleName('Today, Sunday 2 Sha‘ban 1448, 10 January');
  expect(screen.getAllByRole('radio')).toHaveLength(30);
  expect(screen.getByText('9 January – 7 February 2027')).toBeOnTheScreen();
});

it('follows today past midnight', async () => {
  await renderCalendar();
  await resumeApp('2027-01-11 00:05');
  expect(getSelectedDay()).toHaveAccessibleName(/^Today, Monday 3 Sha‘ban/);
});

it('shows the prayer times of the tapped day', async () => {
  await renderCalendar();
  await pressControl(/30 Sha‘ban/, 'radio');
  const { maghrib } = calculatePrayerTimes(
    '2027-02-07',
    useLocationStore.getState().location,
    useSettingsStore.getState(),
  );
  expect(screen.getByLabelText(`Maghrib ${getFormatter().formatTime(maghrib)}`)).toBeOnTheScreen();
});

it('renders only the weeks whose selection changes', async () => {
  await renderCalendar();
  DayCell.mockClear();
  await pressControl(/ 5 Sha‘ban/, 'radio');
  expect(DayCell).toHaveBeenCalledTimes(7);
});

it('names an occasion in its cell and in the list', async () => {
  await renderCalendar({ now: '2027-05-10 10:00' });
  expect(
    screen.getByRole('radio', { name: /9 Dhu al-Hijjah 1448, 15 May, Day of Arafah/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('11 – 13 Dhu al-Hijjah · 17 – 19 May')).toBeOnTheScreen();
});

it('explains a device date that is outside the table', async () => {
  await renderCalendar({ now: '2080-01-10 10:00' });
  expect(screen.getByText('This date is outside the calendar')).toBeOnTheScreen();
});

describe('paging', () => {
  it('turns off the full-screen back gesture, which competes with the swipe', async () => {
    await renderCalendar();
    const nativeScreens = screen.container.queryAll(({ props }) => props.screenId?.startsWith('calendar'));
    expect(nativeScreens.at(-1)).toHaveProp('fullScreenSwipeEnabled', 'false');
  });

  it.each([
    ['Next month', 'Ramadan 1448'],
    ['Previous month', 'Rajab 1448'],
  ])('"%s" shows %s', async (buttonName, expected) => {
    await renderCalendar();
    await pressControl(buttonName);
    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it.each([
    ['en', -120, 'Ramadan 1448'],
    ['en', 120, 'Rajab 1448'],
    ['ar', 120, 'رمضان ١٤٤٨'],
    ['ar', -120, 'رجب ١٤٤٨'],
  ])('in %s, a swipe of %i points shows %s', async (language, translationX, expected) => {
    await renderCalendar({ language });
    await swipeMonth(translationX);
    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await renderCalendar();
    await pressControl('Next month');
    await pressControl('Go to today');
    expect(getSelectedDay()).toHaveAccessibleName(/^Today/);
  });
});

describe('adjustment', () => {
  it('keeps the month in view and moves its Gregorian dates', async () => {
    await renderCalendar();
    await pressControl('Next month');
    await pressControl('Decrease Hijri date');
    expect(getSelectedDay()).toHaveAccessibleName('Tuesday 1 Ramadan 1448, 9 February, Ramadan');
  });

  it('applies to Today after a restart', async () => {
    await renderCalendar();
    await pressControl('Increase Hijri date');
    await restartApp('/');
    expect(screen.getByText(/3 Sha‘ban 1448/)).toBeOnTheScreen();
  });

  it('stops at two days', async () => {
    await renderCalendar({ settings: { hijriAdjust: 2 } });
    expect(screen.getByRole('button', { name: 'Increase Hijri date' })).toBeDisabled();
  });
});

import { BEFORE_ASR, createCountdowns } from '@test-support/widget-fixtures';
import { areActivitiesEnabled } from 'expo-widgets';
import { AppState, Platform } from 'react-native';

import { countdownActivity } from '@/widgets/CountdownActivity';

import { reconcileLiveActivities } from './widgets-live-activities';

jest.mock('expo-widgets', () => ({
  after: (date) => ({ after: date }),
  areActivitiesEnabled: jest.fn(),
  createLiveActivity: () => ({ start: jest.fn(), getInstances: jest.fn() }),
}));

const countdowns = createCountdowns();
const [asr, maghrib] = countdowns;
let activities;

function startActivity(props, options) {
  const activity = {
    options,
    state: options.schedule ? 'pending' : 'active',
    getState: () => activity.state,
    // A Swift dictionary does not keep the order of its keys.
    getProps: () => Object.fromEntries(Object.entries(props).reverse()),
    end: jest.fn(async (policy) => {
      activity.state = policy === 'immediate' ? 'dismissed' : 'ended';
    }),
  };
  activities.push(activity);
  return activity;
}

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function listVisibleTitles() {
  return activities.filter(({ state }) => state !== 'dismissed').map((activity) => activity.getProps().title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: BEFORE_ASR });
  activities = [];
  countdownActivity.start.mockImplementation(startActivity);
  countdownActivity.getInstances.mockImplementation(() => [...activities]);
  areActivitiesEnabled.mockReturnValue(true);
  AppState.currentState = 'active';
  setIosVersion('26.1');
});

it('starts a due countdown and has iOS dismiss it at the prayer', async () => {
  await reconcileLiveActivities([asr]);

  expect(activities[0].options.schedule).toBeUndefined();
  expect(activities[0].end.mock.calls).toEqual([[{ after: new Date(asr.endsAt) }]]);
});

it('schedules a later countdown silently, to turn stale at the prayer', async () => {
  await reconcileLiveActivities([maghrib]);

  expect(activities[0].options).toMatchObject({
    staleDate: new Date(maghrib.endsAt),
    schedule: {
      startDate: new Date(maghrib.startsAt),
      alertConfiguration: { title: maghrib.summary, sound: 'silence.wav' },
    },
  });
});

it('keeps at most four activities', async () => {
  await reconcileLiveActivities(countdowns);

  expect(listVisibleTitles()).toEqual(['Asr in', 'Maghrib in', 'Isha in', 'Fajr in']);
});

it('schedules nothing before iOS 26', async () => {
  setIosVersion('18.6');

  await reconcileLiveActivities(countdowns);

  expect(listVisibleTitles()).toEqual(['Asr in']);
});

it('starts and ends nothing when the activities are up to date', async () => {
  await reconcileLiveActivities(countdowns);

  await reconcileLiveActivities(countdowns);

  expect(activities.map(({ end }) => end.mock.calls.length)).toEqual([1, 0, 0, 0]);
});

it('gives a scheduled activity its dismissal date once it has started', async () => {
  await reconcileLiveActivities([maghrib]);
  jest.setSystemTime(maghrib.startsAt);
  activities[0].state = 'active';

  await reconcileLiveActivities([maghrib]);

  expect(activities[0].end.mock.calls).toEqual([[{ after: new Date(maghrib.endsAt) }]]);
});

it('ends a stale activity from the background', async () => {
  await reconcileLiveActivities([maghrib]);
  activities[0].state = 'stale';
  AppState.currentState = 'background';

  await reconcileLiveActivities(countdowns.slice(2));

  expect(listVisibleTitles()).toEqual([]);
});

it('replaces an activity whose language changed', async () => {
  await reconcileLiveActivities([asr]);

  await reconcileLiveActivities(createCountdowns('ar').slice(0, 1));

  expect(listVisibleTitles()).toEqual(['العصر بعد']);
});

it('removes every activity for an empty array', async () => {
  await reconcileLiveActivities(countdowns);

  await reconcileLiveActivities([]);

  expect(listVisibleTitles()).toEqual([]);
});

it('starts nothing and resolves to false in the background', async () => {
  AppState.currentState = 'background';

  expect(await reconcileLiveActivities(countdowns)).toBe(false);
  expect(activities).toEqual([]);
});

it('starts nothing and resolves to false when Live Activities are turned off', async () => {
  areActivitiesEnabled.mockReturnValue(false);

  expect(await reconcileLiveActivities(countdowns)).toBe(false);
  expect(activities).toEqual([]);
});

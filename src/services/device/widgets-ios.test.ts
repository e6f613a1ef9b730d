import { BEFORE_ASR, createTimeline } from '@test-support/widget-fixtures';

import { homeScreenWidget } from '@/widgets/HomeScreenWidget';
import { lockScreenWidget } from '@/widgets/LockScreenWidget';

import appConfig from '../../../app.config';
import { deviceWidgets } from './widgets';

jest.mock('expo-widgets', () => ({
  createWidget: (name) => ({ name, updateTimeline: jest.fn() }),
  createLiveActivity: () => ({}),
  areActivitiesEnabled: () => false,
}));

function listLeafValues(value) {
  return value && typeof value === 'object' ? Object.values(value).flatMap(listLeafValues) : [value];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: BEFORE_ASR });
});

it('names the widgets as the app config does', () => {
  const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'expo-widgets');

  expect(widgets.map(({ name }) => name)).toEqual([homeScreenWidget.name, lockScreenWidget.name]);
});

it('reports that Live Activities are turned off', async () => {
  expect(await deviceWidgets.canShowLiveCountdown()).toBe(false);
});

describe.each([
  ['Home Screen', homeScreenWidget],
  ['Lock Screen', lockScreenWidget],
])('the %s widget', (_name, widget) => {
  async function sendTimeline(timeline) {
    await deviceWidgets.setTimeline(timeline);
    return widget.updateTimeline.mock.lastCall[0];
  }

  it('receives each entry at its start', async () => {
    const timeline = createTimeline();

    const entries = await sendTimeline(timeline);

    expect(entries.slice(0, -1).map(({ date, props }) => [date.getTime(), props.entry])).toEqual(
      timeline.entries.map((entry) => [entry.startsAt, entry]),
    );
  });

  it('receives the placeholder for the instant that the timeline ends', async () => {
    const timeline = createTimeline();

    const lastEntry = (await sendTimeline(timeline)).at(-1);

    expect(lastEntry.date.getTime()).toBe(timeline.entries.at(-1).endsAt);
    expect(lastEntry.props).not.toHaveProperty('entry');
  });

  it('receives only the placeholder for an empty timeline', async () => {
    const entries = await sendTimeline({ ...createTimeline(), entries: [] });

    expect(entries).toEqual([
      { date: new Date(BEFORE_ASR), props: expect.not.objectContaining({ entry: expect.anything() }) },
    ]);
  });

  it('receives only values that a property list can hold', async () => {
    const entries = await sendTimeline(createTimeline());

    const types = listLeafValues(entries.map(({ props }) => props)).map((value) => typeof value);
    expect(new Set(types)).toEqual(new Set(['string', 'number']));
  });
});

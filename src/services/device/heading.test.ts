import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
} from 'expo-location';

import { deviceHeading } from './heading';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const listener = { onReading: jest.fn(), onFailure: jest.fn() };
const subscription = { remove: jest.fn() };

async function startWatch() {
  const stopWatch = deviceHeading.watchHeading(listener);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatch;
}

function emitHeading(trueHeading, accuracy = 3) {
  const [onHeading] = watchHeadingAsync.mock.lastCall;
  onHeading({ trueHeading, magHeading: 77, accuracy });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  watchHeadingAsync.mockResolvedValue(subscription);
});

it.each([
  [3, 'high'],
  [2, 'medium'],
  [1, 'low'],
  [0, 'low'],
  [-1, 'low'],
])('reports the true heading at accuracy level %i as %s', async (level, accuracy) => {
  await startWatch();
  emitHeading(120, level);
  expect(listener.onReading).toHaveBeenCalledWith({ degrees: 120, accuracy });
});

it('normalizes the negative heading that a west declination gives on Android', async () => {
  await startWatch();
  emitHeading(-8.5);
  expect(listener.onReading).toHaveBeenCalledWith({ degrees: 351.5, accuracy: 'high' });
});

it('reports no reading while true north is unknown', async () => {
  await startWatch();
  emitHeading(-1);
  expect(listener.onReading).not.toHaveBeenCalled();
});

it('is unavailable after 5 seconds without a first reading', async () => {
  await startWatch();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
});

it('is unavailable 5 seconds after true north becomes unknown', async () => {
  await startWatch();
  emitHeading(120);
  emitHeading(-1);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
});

it('stays available while the phone is stationary', async () => {
  await startWatch();
  emitHeading(120);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listener.onFailure).not.toHaveBeenCalled();
});

it('is unavailable when the watch is rejected', async () => {
  watchHeadingAsync.mockRejectedValue(new Error('Location services are disabled'));
  await startWatch();
  expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
});

it.each([
  [true, 'permissionRequired'],
  [false, 'permissionBlocked'],
])(
  'reports a missing permission with canAskAgain=%s as %s, without a prompt',
  async (canAskAgain, failure) => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
    await startWatch();
    expect(listener.onFailure).toHaveBeenCalledWith(failure);
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

it('removes the subscription when stopped', async () => {
  const stopWatch = await startWatch();
  stopWatch();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('removes a subscription that resolves after the stop', async () => {
  watchHeadingAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, subscription)));
  const stopWatch = await startWatch();
  stopWatch();
  await jest.advanceTimersByTimeAsync(100);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

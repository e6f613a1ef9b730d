import { createTimeSlicer } from './time-slice';

beforeEach(() => jest.useFakeTimers());

it('continues at once within a time slice', () => {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(8);
  void yieldIfDue();
  expect(jest.getTimerCount()).toBe(0);
});

it('waits for a timer after a time slice', () => {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(9);
  void yieldIfDue();
  expect(jest.getTimerCount()).toBe(1);
});

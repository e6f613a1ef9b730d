import { shallow } from 'zustand/shallow';

import { findNextPrayer } from '@/lib/prayer-times';
import { createWidgetTimeline, listLiveCountdowns, LIVE_COUNTDOWN_DURATION_MS } from '@/lib/widget-timeline';
import { getServices } from '@/services';
import { useClockStore } from '@/stores/clock-store';
import { excusedPeriodStore, getExcusedPeriods } from '@/stores/excused-period-store';
import { getFormatter } from '@/stores/formatter';
import { useLaunchStore } from '@/stores/launch-store';
import { useLocationStore } from '@/stores/location-store';
import { useNotificationStore } from '@/stores/notification-store';
import { getPrayerSchedule } from '@/stores/prayer-schedule';
import { useSettingsStore } from '@/stores/settings-store';

import { subscribeToForeground } from './app-state';
import { combineStopFunctions } from './stop-functions';
import { createWidgetLocalizer } from './widget-localizer';

/** Lets the change that caused an update render first, and merges rapid changes into one update. */
const DEBOUNCE_MS = 150;

/** The values from which the payloads that native code holds were computed; null when unknown. */
let sentTimelineInputs: unknown[] | null = null;
let sentCountdownInputs: unknown[] | null = null;
let wereCountdownsRefused = false;
let previousUpdate: Promise<void> = Promise.resolve();

async function sendChangedPayloads(): Promise<void> {
  // After a failed read the stores hold defaults, which must not replace a valid timeline.
  if (useLaunchStore.getState().loadState !== 'loaded') return;

  const { widgets } = getServices();
  const now = Date.now();
  const schedule = getPrayerSchedule();
  const formatter = getFormatter();
  const localizer = createWidgetLocalizer(formatter, useLocationStore.getState().location?.city ?? null);
  const nextInstant = schedule ? findNextPrayer(schedule, now).instant : Infinity;
  const isCountdownOn = schedule !== null && useSettingsStore.getState().liveCountdown;
  const isCountdownDue = nextInstant - now <= LIVE_COUNTDOWN_DURATION_MS;
  const excusedPeriods = getExcusedPeriods();

  const timelineInputs = [schedule, formatter, nextInstant];
  if (!shallow(timelineInputs, sentTimelineInputs)) {
    await widgets.setTimeline(createWidgetTimeline(schedule, now, localizer));
    sentTimelineInputs = timelineInputs;
  }

  const isLiveCountdownBlocked = isCountdownOn && !(await widgets.canShowLiveCountdown());
  useNotificationStore.setState({ isLiveCountdownBlocked });

  const countdownInputs = isCountdownOn
    ? [...timelineInputs, isCountdownDue, isLiveCountdownBlocked, ...excusedPeriods]
    : [];
  if (!shallow(countdownInputs, sentCountdownInputs)) {
    sentCountdownInputs = null;
    const countdowns = isCountdownOn ? listLiveCountdowns(schedule, now, excusedPeriods, localizer) : [];
    const isAllowed = await widgets.setLiveCountdowns(countdowns);
    wereCountdownsRefused = !isAllowed && countdowns.length > 0;
    sentCountdownInputs = countdownInputs;
  }
}

/**
 * Sends the timeline and the live countdowns to native code if they changed. Calls run one at a time.
 * Does nothing until the stores are hydrated. Rejects when a native call fails; the next call retries.
 */
export function updateWidgets(): Promise<void> {
  previousUpdate = previousUpdate.then(sendChangedPayloads, sendChangedPayloads);
  return previousUpdate;
}

/** Updates the widgets at start, on each relevant store change and on returning to the foreground. */
export function startWidgetSync(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      updateWidgets().catch((error: unknown) => console.warn('updateWidgets failed', error));
    }, DEBOUNCE_MS);
  }

  function handleForeground(): void {
    if (wereCountdownsRefused) sentCountdownInputs = null;
    scheduleUpdate();
  }

  // The first update sends both payloads, which also restores alarms that Android has cancelled.
  sentTimelineInputs = null;
  sentCountdownInputs = null;
  scheduleUpdate();

  const stores = [
    useLaunchStore,
    useSettingsStore,
    useLocationStore,
    useClockStore,
    excusedPeriodStore.useStore,
  ];
  return combineStopFunctions([
    ...stores.map((store) => store.subscribe(scheduleUpdate)),
    subscribeToForeground(handleForeground),
    () => clearTimeout(timer),
  ]);
}

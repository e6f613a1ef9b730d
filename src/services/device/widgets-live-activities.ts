import { after, areActivitiesEnabled, type LiveActivity } from 'expo-widgets';
import { AppState, Platform } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { LiveCountdown } from '@/lib/widget-timeline';
import { countdownActivity } from '@/widgets/CountdownActivity';
import { createActivityProps, type ActivityProps } from '@/widgets/widget-props';

const SCHEDULING_MIN_IOS_VERSION = 26;
/** Scheduled activities count toward ActivityKit's undocumented limit per app, which is about five. */
const MAX_ACTIVITY_COUNT = 4;
/** A scheduled start always alerts, and the default sound would wake the user an hour before Fajr. */
const SILENT_SOUND = 'silence.wav';

type Activity = LiveActivity<ActivityProps>;

function listExpectedProps(countdowns: LiveCountdown[], now: number): ActivityProps[] {
  const canSchedule = parseInt(String(Platform.Version), 10) >= SCHEDULING_MIN_IOS_VERSION;
  return countdowns
    .filter(({ startsAt }) => canSchedule || startsAt <= now)
    .slice(0, MAX_ACTIVITY_COUNT)
    .map(createActivityProps);
}

/** An ended activity stays on the Lock Screen, still counting, until its dismissal date. */
function scheduleDismissal(activity: Activity, props: ActivityProps): Promise<void> {
  return activity.end(after(new Date(props.endsAt)));
}

async function startActivity(props: ActivityProps, now: number): Promise<void> {
  // A later prayer scores higher, so it replaces a stale activity in the Dynamic Island.
  const options = { staleDate: new Date(props.endsAt), relevanceScore: props.endsAt };
  if (props.startsAt <= now) {
    await scheduleDismissal(countdownActivity.start(props, options), props);
    return;
  }
  const alertConfiguration = { title: props.summary, body: props.city, sound: SILENT_SOUND };
  countdownActivity.start(props, {
    ...options,
    schedule: { startDate: new Date(props.startsAt), alertConfiguration },
  });
}

/** Ends the activities that are not in `countdowns` and starts the missing ones. See `setLiveCountdowns`. */
export async function reconcileLiveActivities(countdowns: LiveCountdown[]): Promise<boolean> {
  const now = Date.now();
  const expectedProps = listExpectedProps(countdowns, now);
  // Read before the first await: `getState` and `getProps` throw once ActivityKit drops an activity.
  const instances = countdownActivity
    .getInstances()
    .map((activity) => ({ activity, state: activity.getState(), props: activity.getProps() }))
    .filter(({ state }) => state !== 'dismissed');

  for (const { activity, state, props } of instances) {
    if (!expectedProps.some((expected) => shallow(expected, props))) await activity.end('immediate');
    else if (state === 'active') await scheduleDismissal(activity, props);
  }

  const missingProps = expectedProps.filter(
    (expected) => !instances.some(({ props }) => shallow(expected, props)),
  );
  if (missingProps.length === 0) return true;
  if (AppState.currentState !== 'active' || !areActivitiesEnabled()) return false;
  for (const props of missingProps) await startActivity(props, now);
  return true;
}

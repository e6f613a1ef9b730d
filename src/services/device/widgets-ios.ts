import { areActivitiesEnabled, type WidgetTimelineEntry } from 'expo-widgets';

import type { WidgetTimeline } from '@/lib/widget-timeline';
import { homeScreenWidget } from '@/widgets/HomeScreenWidget';
import { lockScreenWidget } from '@/widgets/LockScreenWidget';
import { createSharedProps, type WidgetProps } from '@/widgets/widget-props';

import type { WidgetService } from '../widgets';
import { reconcileLiveActivities } from './widgets-live-activities';

/** WidgetKit keeps showing the last entry, so the last one has no `entry` and shows the placeholder. */
function listWidgetKitEntries({ entries, ...context }: WidgetTimeline): WidgetTimelineEntry<WidgetProps>[] {
  const sharedProps = createSharedProps(context);
  return [
    ...entries.map((entry) => ({ date: new Date(entry.startsAt), props: { ...sharedProps, entry } })),
    { date: new Date(entries.at(-1)?.endsAt ?? Date.now()), props: sharedProps },
  ];
}

export const iosWidgets: WidgetService = {
  setTimeline: async (timeline) => {
    const entries = listWidgetKitEntries(timeline);
    homeScreenWidget.updateTimeline(entries);
    lockScreenWidget.updateTimeline(entries);
  },
  setLiveCountdowns: reconcileLiveActivities,
  canShowLiveCountdown: async () => areActivitiesEnabled(),
};

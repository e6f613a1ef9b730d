import type { WidgetTimelineEntry } from 'expo-widgets';

import type { WidgetTimeline } from '@/lib/widget-timeline';
import { homeScreenWidget } from '@/widgets/HomeScreenWidget';
import { lockScreenWidget } from '@/widgets/LockScreenWidget';
import { WIDGET_PALETTES, type WidgetProps } from '@/widgets/widget-props';

import type { WidgetService } from '../widgets';
import { reconcileLiveActivities } from './widgets-live-activities';

/** WidgetKit keeps showing the last entry, so the last one is the placeholder. */
function listWidgetKitEntries({ entries, ...context }: WidgetTimeline): WidgetTimelineEntry<WidgetProps>[] {
  const placeholderProps = { ...context, palettes: WIDGET_PALETTES };
  return [
    ...entries.map((entry) => ({ date: new Date(entry.startsAt), props: { ...placeholderProps, entry } })),
    { date: new Date(entries.at(-1)?.endsAt ?? Date.now()), props: placeholderProps },
  ];
}

export const iosWidgets: WidgetService = {
  setTimeline: async (timeline) => {
    const entries = listWidgetKitEntries(timeline);
    homeScreenWidget.updateTimeline(entries);
    lockScreenWidget.updateTimeline(entries);
  },
  setLiveCountdowns: reconcileLiveActivities,
};

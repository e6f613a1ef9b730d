import type { LiveCountdown, WidgetTimeline } from '@/lib/widget-timeline';
import type { WidgetService } from '@/services/widgets';

export type WidgetStandIn = WidgetService & {
  timeline: WidgetTimeline | null;
  liveCountdowns: LiveCountdown[];
  isLiveCountdownAllowed: boolean;
  callCount: number;
};

export function createWidgetStandIn(): WidgetStandIn {
  const standIn: WidgetStandIn = {
    timeline: null,
    liveCountdowns: [],
    isLiveCountdownAllowed: true,
    callCount: 0,
    setTimeline: async (timeline) => {
      standIn.callCount += 1;
      standIn.timeline = timeline;
    },
    setLiveCountdowns: async (countdowns) => {
      standIn.callCount += 1;
      standIn.liveCountdowns = standIn.isLiveCountdownAllowed ? countdowns : [];
      return standIn.isLiveCountdownAllowed;
    },
    canShowLiveCountdown: async () => standIn.isLiveCountdownAllowed,
  };
  return standIn;
}

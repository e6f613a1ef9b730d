export { listLiveCountdowns, LIVE_COUNTDOWN_DURATION_MS } from './live-countdowns';
export { createWidgetTimeline } from './timeline';
export type { LiveCountdown, TimelineEntry, WidgetLocalizer, WidgetTimeline } from './types';

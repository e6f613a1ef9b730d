export {
  addHijriMonths,
  type CalendarDay,
  type CalendarMonth,
  createCalendarMonth,
  type DayRange,
} from './month';
export type { Occasion } from './occasions';

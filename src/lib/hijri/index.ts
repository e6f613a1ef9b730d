export { fromHijriDate, type HijriDate, toHijriDate } from './hijri-date';

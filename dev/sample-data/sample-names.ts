/** Days of records before today. `first-use` starts at onboarding; `empty` is onboarded and has no records. */
export const SAMPLE_DAY_COUNTS = {
  'first-use': 0,
  empty: 0,
  'one-month': 30,
  'one-year': 365,
  'ten-years': 3652,
} as const;

export type SampleName = keyof typeof SAMPLE_DAY_COUNTS;

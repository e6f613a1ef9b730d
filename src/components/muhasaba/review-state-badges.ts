export const REVIEW_STATE_BADGES = {
  open: { icon: 'journal', tone: 'current' },
  draft: { icon: 'edit', tone: 'current' },
  saved: { icon: 'check', tone: 'success' },
} as const;

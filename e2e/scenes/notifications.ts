import type { Page } from '@playwright/test';

import type { NotificationAccess } from '@/services/notifications';

import type { Scene } from '../support/scenes';

const PATH = '/settings/notifications';

/** Changes what the stand-in reports, as if the user had returned from the system settings. */
function setAccess(access: Partial<NotificationAccess>): (page: Page) => Promise<void> {
  return (page) =>
    page.evaluate((changes) => {
      Object.assign(globalThis.standIns.notifications, changes);
      return globalThis.standIns.notifications.handlers?.onBackgroundRefresh();
    }, access);
}

export const scenes: Scene[] = [
  { name: 'notifications', path: PATH },
  {
    name: 'notifications-reminders',
    path: PATH,
    prepare: (page) => page.getByRole('switch').last().click(),
  },
  {
    name: 'notifications-lead',
    path: PATH,
    prepare: (page) => page.getByRole('button', { name: /Before Fajr|قبل الفجر/ }).click(),
  },
  {
    name: 'notifications-none',
    path: PATH,
    sample: 'empty',
    prepare: async (page) => {
      for (const toggle of await page.getByRole('switch', { name: /adhan|أذان/ }).all()) await toggle.click();
      await page.getByText(/No alerts coming up|لا تنبيهات قادمة/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'notifications-denied', path: PATH, prepare: setAccess({ permission: 'denied' }) },
  { name: 'notifications-inexact', path: PATH, prepare: setAccess({ canScheduleExactly: false }) },
  { name: 'notifications-reminder-channel', path: PATH, prepare: setAccess({ isReminderChannelOn: false }) },
  {
    name: 'notifications-countdown-blocked',
    path: '/settings/prayer',
    prepare: async (page) => {
      await page.evaluate('standIns.widgets.isLiveCountdownAllowed = false');
      await page.getByRole('switch', { name: /Lock Screen|شاشة القفل/ }).click();
      await page.getByRole('button', { name: /phone settings|إعدادات الهاتف/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'notifications-onboarding', path: '/onboarding/alerts', sample: 'first-use' },
];

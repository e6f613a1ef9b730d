import { reportPosition } from '../support/report-position';
import type { Scene } from '../support/scenes';

function createQiblaScene(name: string, prepare?: Scene['prepare']): Scene {
  return { name, path: '/qibla', prepare };
}

export const scenes: Scene[] = [
  createQiblaScene('qibla-turning'),
  createQiblaScene('qibla-aligned', (page) => page.evaluate(() => standIns.heading.setHeading(244))),
  createQiblaScene('qibla-uncalibrated', (page) =>
    page.evaluate(() => standIns.heading.setHeading(20, 'low')),
  ),
  createQiblaScene('qibla-permission', (page) =>
    page.evaluate(() => standIns.heading.setFailure('permissionRequired')),
  ),
  createQiblaScene('qibla-unavailable', (page) =>
    page.evaluate(() => standIns.heading.setFailure('unavailable')),
  ),
  createQiblaScene('qibla-in-makkah', (page) => reportPosition(page, { lat: 21.4133, lng: 39.8933 })),
  createQiblaScene('qibla-at-kaaba', (page) => reportPosition(page, { lat: 21.4232, lng: 39.8262 })),
];

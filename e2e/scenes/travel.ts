import { reportPosition } from '../support/report-position';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'travel-same-country',
    path: '/',
    prepare: (page) => reportPosition(page, { lat: 21.54, lng: 39.17 }),
  },
  { name: 'travel-abroad', path: '/', prepare: (page) => reportPosition(page, { lat: 30.04, lng: 31.24 }) },
];

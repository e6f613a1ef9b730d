import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [{ name: 'unknown-route', path: '/unknown-route' }];

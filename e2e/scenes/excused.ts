import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'excused-empty', path: '/excused' },
  {
    name: 'excused-list',
    path: '/excused',
    prepare: (page, language) => pressButtons(page, language, 'excused.start', 'common.save'),
  },
  {
    name: 'excused-editor',
    path: '/excused',
    prepare: (page, language) =>
      pressButtons(page, language, 'excused.start', 'common.save', 'excused.notice.end'),
  },
  { name: 'make-up-list', path: '/make-up' },
  { name: 'make-up-empty', path: '/make-up', sample: 'empty' },
];

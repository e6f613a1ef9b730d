import backupV1 from '@test-support/fixtures/backup-v1.json';

import { pressButtons } from '../support/press';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'backup-export',
    path: '/settings',
    prepare: (page, language) => pressButtons(page, language, 'backup.export.title'),
  },
  {
    name: 'backup-import',
    path: '/settings',
    prepare: async (page, language) => {
      await pressButtons(
        page,
        language,
        'backup.export.title',
        'backup.export.action',
        'backup.import.title',
      );
    },
  },
  {
    name: 'backup-import-refused',
    path: '/settings',
    prepare: async (page, language) => {
      await page.evaluate(`standIns.files.pickedText = '{"app":"deemah","version":1}'`);
      await pressButtons(page, language, 'backup.import.title');
    },
  },
  {
    name: 'backup-import-seconds',
    path: '/settings',
    prepare: async (page, language) => {
      const pickedText = JSON.stringify({ ...backupV1, exportedAt: backupV1.exportedAt / 1000 });
      await page.evaluate((changes) => void Object.assign(globalThis.standIns.files, changes), {
        pickedText,
      });
      await pressButtons(page, language, 'backup.import.title');
    },
  },
  {
    name: 'backup-erase',
    path: '/settings',
    prepare: (page, language) => pressButtons(page, language, 'backup.erase.title'),
  },
];

import type { Scene } from '../support/scenes';
import { getMessage } from '../support/translate';

function failLocationReads(): void {
  const getItem = Storage.prototype.getItem;
  Storage.prototype.getItem = function (key) {
    if (key === 'location') throw new Error('read failed');
    return getItem.call(this, key);
  };
}

export const scenes: Scene[] = [
  {
    name: 'failed-launch',
    path: '/',
    prepare: async (page, language) => {
      const initScript = await page.addInitScript(failLocationReads);
      await page.reload();
      await initScript.dispose();
      await page.getByText(getMessage(language, 'storage.loadFailedTitle')).waitFor();
    },
  },
];

import { adhkarMessages } from '../../src/i18n/messages/adhkar';
import { commonMessages } from '../../src/i18n/messages/common';
import { pressButton } from '../support/press';

const EVENING = '2027-01-10T16:00:00+03:00';
const COUNT_BUTTON_NAME = /^(Count|عُدّ):/;

const getCounterPath = (category, dhikrId) => `/adhkar/${category}/counter?dhikrId=${dhikrId}`;
const SHORTEST_PATH = getCounterPath('sleep', 'sleep-allahu-akbar');
const LONGEST_PATH = getCounterPath('sleep', 'sleep-end-of-al-baqarah');

const tapRing = (page, clickCount) =>
  page.getByRole('button', { name: COUNT_BUTTON_NAME }).click({ clickCount });

async function countFirstAdhkar(page, language) {
  const { start, counter } = adhkarMessages[language];
  await pressButton(page, start);
  for (const tapCount of [1, 3, 3]) {
    await tapRing(page, tapCount);
    await pressButton(page, counter.nextDhikr);
  }
  await tapRing(page, 1);
  await pressButton(page, commonMessages[language].close);
}

async function selectLargestText(page, language) {
  const { counter } = adhkarMessages[language];
  await pressButton(page, counter.textSize);
  await page.getByRole('radio', { name: counter.textSizes.size40 }).click();
  await page.getByRole('dialog').getByRole('button', { name: commonMessages[language].close }).click();
}

export const scenes = [
  { name: 'adhkar-tab', path: '/adhkar', sample: 'one-month', now: EVENING, prepare: countFirstAdhkar },
  { name: 'adhkar-tab-first-day', path: '/adhkar', sample: 'empty' },
  { name: 'adhkar-tab-completed', path: '/adhkar', sample: 'one-month', now: '2027-01-10T07:00:00+03:00' },
  { name: 'adhkar-list', path: '/adhkar/evening', sample: 'empty', now: EVENING, prepare: countFirstAdhkar },
  {
    name: 'adhkar-counter',
    path: getCounterPath('morning', 'morning-glory-and-praise'),
    sample: 'empty',
    prepare: (page) => tapRing(page, 62),
  },
  {
    name: 'adhkar-counter-target',
    path: getCounterPath('morning', 'morning-al-ikhlas'),
    sample: 'empty',
    prepare: (page) => tapRing(page, 3),
  },
  {
    name: 'adhkar-counter-source',
    path: getCounterPath('afterPrayer', 'after-prayer-istighfar'),
    sample: 'empty',
    prepare: (page, language) => pressButton(page, adhkarMessages[language].counter.showExcerpts),
  },
  {
    name: 'adhkar-counter-text-size',
    path: getCounterPath('morning', 'morning-ayat-al-kursi'),
    sample: 'empty',
    prepare: (page, language) => pressButton(page, adhkarMessages[language].counter.textSize),
  },
  { name: 'adhkar-counter-shortest', path: SHORTEST_PATH, sample: 'empty', prepare: selectLargestText },
  { name: 'adhkar-counter-longest', path: LONGEST_PATH, sample: 'empty', prepare: selectLargestText },
  {
    name: 'adhkar-counter-pause-marks',
    path: '/adhkar/morning/counter',
    sample: 'empty',
    prepare: selectLargestText,
  },
  { name: 'adhkar-completion', path: '/adhkar/morning/counter', sample: 'one-month' },
  { name: 'adhkar-not-found', path: '/adhkar/unknown', sample: 'empty' },
  { name: 'adhkar-tasbih', path: '/adhkar/tasbih', sample: 'empty', prepare: (page) => tapRing(page, 45) },
  {
    name: 'adhkar-tasbih-phrases',
    path: '/adhkar/tasbih',
    sample: 'empty',
    prepare: (page, language) => pressButton(page, new RegExp(`^${adhkarMessages[language].tasbih.phrase}`)),
  },
];

import { createCountdowns, createTimeline } from '@test-support/widget-fixtures';
import { evaluateLayout, listTexts, listTimerEnds } from '@test-support/widget-layout';
import { getLocales } from 'expo-localization';

import { COLORS } from '@/theme/tokens';

import { countdownActivity } from './CountdownActivity';
import { homeScreenWidget } from './HomeScreenWidget';
import { lockScreenWidget } from './LockScreenWidget';
import { createActivityProps, createSharedProps } from './widget-props';

// Each widget becomes the source string that Babel compiled its layout to.
jest.mock('expo-widgets', () => ({
  createWidget: (_name, source) => source,
  createLiveActivity: (_name, source) => source,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setSystemLanguages(...languageCodes) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

function createProps(language = 'en') {
  const { entries, ...context } = createTimeline(language);
  return { ...createSharedProps(context), entry: entries[0] };
}

function renderWidget(widgetFamily, props, environment = {}) {
  const source = widgetFamily.startsWith('system') ? homeScreenWidget : lockScreenWidget;
  return evaluateLayout(source, props, { widgetFamily, colorScheme: 'light', ...environment });
}

beforeEach(() => setSystemLanguages('en'));

describe.each([
  'systemSmall',
  'systemMedium',
  'accessoryInline',
  'accessoryCircular',
  'accessoryRectangular',
])('%s', (family) => {
  it.each([
    ['en', 'Asr'],
    ['ar', 'العصر'],
  ])('counts down to the next prayer in %s', (language, prayerName) => {
    const props = createProps(language);

    const tree = renderWidget(family, props);

    expect(listTexts(tree).join(' ')).toContain(prayerName);
    expect(listTimerEnds(tree)).toEqual([props.entry.endsAt]);
  });

  it('asks to open the app and shows no time when the timeline is exhausted', () => {
    const tree = renderWidget(family, { ...createProps(), entry: undefined });

    expect(listTexts(tree)).toEqual([expect.stringContaining('Open Deemah')]);
    expect(listTimerEnds(tree)).toEqual([]);
  });

  it('is empty without props', () => {
    expect(renderWidget(family, undefined).type).toBe('Spacer');
  });
});

describe('the medium widget', () => {
  it.each([
    [['ar'], 'الفجر'],
    [['fr', 'ar', 'en'], 'الفجر'],
    [['en', 'ar'], 'العشاء'],
    [['fr'], 'العشاء'],
  ])('orders Arabic cells right to left when the system languages are %j', (languages, leadingName) => {
    setSystemLanguages(...languages);

    const cellTexts = listTexts(renderWidget('systemMedium', createProps('ar'))).slice(-10);

    expect(cellTexts[0]).toBe(leadingName);
  });

  it.each(['light', 'dark'])('has the %s surface colour', (colorScheme) => {
    const tree = renderWidget('systemMedium', createProps(), { colorScheme });

    expect(JSON.stringify(tree.props.modifiers)).toContain(COLORS[colorScheme].surface);
  });

  it.each([
    ['fullColor', true],
    ['accented', false],
  ])('in %s mode, fills the next prayer’s cell: %s', (widgetRenderingMode, isFilled) => {
    const tree = renderWidget('systemMedium', createProps(), { widgetRenderingMode });

    expect(JSON.stringify(tree).includes(COLORS.light.currentContainer)).toBe(isFilled);
  });
});

describe('the Live Activity', () => {
  const [countdown] = createCountdowns();

  function renderActivity(isStale) {
    return evaluateLayout(countdownActivity, createActivityProps(countdown), { isStale });
  }

  it.each(['banner', 'expandedBottom', 'compactTrailing'])('counts down in %s', (section) => {
    expect(listTimerEnds(renderActivity(false)[section])).toEqual([countdown.endsAt]);
  });

  it('says that the prayer has begun, with no timer, once stale', () => {
    const sections = renderActivity(true);

    expect(listTexts(sections.banner)).toContain('Asr has begun');
    expect(Object.values(sections).flatMap(listTimerEnds)).toEqual([]);
  });
});

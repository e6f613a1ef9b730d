import { readdirSync, readFileSync } from 'node:fs';

import { createCountdowns, createTimeline } from '@test-support/widget-fixtures';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { COLORS } from '@/theme/tokens';

import { deviceWidgets } from './widgets';

jest.mock('expo', () => {
  const modules = {
    NextPrayer: { setTimeline: jest.fn(), setLiveCountdowns: jest.fn(), canShowLiveCountdown: jest.fn() },
  };
  return { requireNativeModule: (name) => modules[name] };
});

const MODULE_DIRECTORY = 'modules/next-prayer/android/src/main';
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/java/app/deemah/nextprayer`;
const nativeModule = requireNativeModule('NextPrayer');

function listMatches(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match.slice(1));
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

it('calls the functions that the Kotlin module defines', () => {
  const names = listMatches(
    `${KOTLIN_DIRECTORY}/NextPrayerModule.kt`,
    /(?:Name|AsyncFunction(?:<\w+>)?)\("(\w+)"\)/g,
  );

  expect(names.flat()).toEqual(['NextPrayer', ...Object.keys(nativeModule)]);
});

it('sends every field that the Kotlin module parses, with its type', async () => {
  await deviceWidgets.setTimeline(createTimeline());
  await deviceWidgets.setLiveCountdowns(createCountdowns());
  const timeline = JSON.parse(nativeModule.setTimeline.mock.lastCall[0]);
  const [countdown] = JSON.parse(nativeModule.setLiveCountdowns.mock.lastCall[0]);
  const objects = { timeline, countdown, entry: timeline.entries[0], cell: timeline.entries[0].cells[0] };
  const types = { String, Long: Number, Int: Number, JSONArray: Array };

  const reads = listMatches(`${KOTLIN_DIRECTORY}/Payloads.kt`, /(\w+)\.get(\w+)\("(\w+)"\)/g);

  expect(reads.length).toBeGreaterThan(0);
  for (const [objectName, type, field] of reads) {
    expect(objects[objectName]).toHaveProperty(field, expect.any(types[type]));
  }
});

it('resolves to false when notifications are blocked', async () => {
  nativeModule.setLiveCountdowns.mockResolvedValue(false);

  expect(await deviceWidgets.setLiveCountdowns(createCountdowns())).toBe(false);
});

it('defines every resource that the Kotlin module and its XML refer to', () => {
  const filePaths = readdirSync(MODULE_DIRECTORY, { recursive: true })
    .filter((name) => /\.(kt|xml)$/.test(name))
    .map((name) => `${MODULE_DIRECTORY}/${name}`);
  const listNames = (pattern) => filePaths.flatMap((filePath) => listMatches(filePath, pattern)).flat();
  const definitions = [
    ...listNames(/(?:name="|@\+id\/)(\w+)/g),
    ...filePaths.map((filePath) => filePath.match(/(\w+)\.\w+$/)[1]),
  ];

  const references = listNames(/(?:[ (]R\.\w+\.|@(?:color|drawable|layout|string|style|xml)\/)(\w+)/g);

  expect(definitions).toEqual(expect.arrayContaining(references));
  expect(references).toContain('next_prayer_chronometer');
});

it.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('has the theme’s colours in %s', (directory, scheme) => {
  const colors = listMatches(`${MODULE_DIRECTORY}/res/${directory}/colors.xml`, /next_prayer_(\w+)">(#\w+)/g);
  const convertToCamelCase = (name) => name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());

  expect(colors).toHaveLength(7);
  expect(COLORS[scheme]).toMatchObject(
    Object.fromEntries(colors.map(([name, value]) => [convertToCamelCase(name), value])),
  );
});

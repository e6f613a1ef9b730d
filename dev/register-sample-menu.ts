import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { useSettingsStore } from '@/stores/settings-store';

import { SAMPLE_DAY_COUNTS, seedSampleData, type SampleName } from './sample-data';

/** Adds an item for each sample to the development menu. It calls `stopApp`, replaces all data and reloads. */
export function registerSampleMenu(stopApp: () => void): Promise<void> {
  async function loadSample(sample: SampleName): Promise<void> {
    stopApp();
    await seedSampleData({ sample, language: useSettingsStore.getState().language });
    await reloadAppAsync();
  }

  const samples = Object.keys(SAMPLE_DAY_COUNTS) as SampleName[];
  return registerDevMenuItems(
    samples.map((sample) => ({ name: `Replace all data: ${sample}`, callback: () => loadSample(sample) })),
  );
}

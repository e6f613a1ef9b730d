import { DEFAULT_TASBIH, tasbihSchema } from '@/lib/adhkar';

import { createValueStore } from './persistence';

export const tasbihStore = createValueStore({
  key: 'tasbih',
  schema: tasbihSchema,
  defaultValue: DEFAULT_TASBIH,
});

export const useTasbihStore = tasbihStore.useStore;

export function selectTasbihTotal({ phraseId, totals }: typeof DEFAULT_TASBIH): number {
  return totals[phraseId] ?? 0;
}

/** Adds `delta` to the selected phrase's total, not below 0, and returns it. Call after `tasbihStore.load`. */
export function changeTasbihTotal(delta: number): number {
  const state = useTasbihStore.getState();
  const total = Math.max(0, selectTasbihTotal(state) + delta);
  tasbihStore.save({ totals: { ...state.totals, [state.phraseId]: total } });
  return total;
}

export function resetTasbihTotal(): void {
  changeTasbihTotal(-selectTasbihTotal(useTasbihStore.getState()));
}

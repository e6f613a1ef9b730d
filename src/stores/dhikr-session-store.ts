import { dhikrSessionSchema, type DhikrSession } from '@/lib/adhkar/records';
import { getMonth } from '@/lib/time';

import { createRecordStore } from './persistence';

export const dhikrSessionStore = createRecordStore<DhikrSession>({
  name: 'dhikr-sessions',
  schema: dhikrSessionSchema,
  getKey: ({ date, category, prayer }) => `${date}_${category}_${prayer ?? ''}`,
  getPartitionId: (session) => getMonth(session.date),
});

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CounterScreen } from '@/components/adhkar/counter/CounterScreen';
import { DhikrNotFound } from '@/components/adhkar/DhikrNotFound';
import { parseCategory } from '@/lib/adhkar';

export default function CounterRoute(): ReactNode {
  const params = useLocalSearchParams<{ category: string; dhikrId?: string }>();
  const category = parseCategory(params.category);
  if (!category) return <DhikrNotFound />;
  // A link can change the params of an open counter, which must then start again.
  return <CounterScreen key={`${category}/${params.dhikrId}`} category={category} dhikrId={params.dhikrId} />;
}

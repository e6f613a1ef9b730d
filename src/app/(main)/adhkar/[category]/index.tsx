import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AdhkarList } from '@/components/adhkar/AdhkarList';
import { DhikrNotFound } from '@/components/adhkar/DhikrNotFound';
import { parseCategory } from '@/lib/adhkar';

export default function AdhkarListRoute(): ReactNode {
  const category = parseCategory(useLocalSearchParams().category);
  return category ? <AdhkarList category={category} /> : <DhikrNotFound />;
}

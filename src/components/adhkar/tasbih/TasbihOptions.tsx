import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SelectRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { listTasbihPhrases, TASBIH_TARGETS } from '@/lib/adhkar';
import { tasbihStore, useTasbihStore } from '@/stores/tasbih-store';

export function TasbihOptions(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const phraseId = useTasbihStore((state) => state.phraseId);
  const target = useTasbihStore((state) => state.target);
  return (
    <ListGroup>
      <SelectRow
        title={t('adhkar.tasbih.phrase')}
        options={listTasbihPhrases().map(({ id, title, arabic, english }) => ({
          value: id,
          label: title[language],
          description: language === 'ar' ? arabic : english,
        }))}
        value={phraseId}
        onChange={(value) => tasbihStore.save({ phraseId: value })}
      />
      <SelectRow
        title={t('adhkar.tasbih.target')}
        options={TASBIH_TARGETS.map((value) => ({
          value,
          label: t('adhkar.repetitionCount', { count: value }),
        }))}
        value={target}
        onChange={(value) => tasbihStore.save({ target: value })}
      />
    </ListGroup>
  );
}

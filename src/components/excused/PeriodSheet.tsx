import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Notice, Sheet, SwitchRow } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import type { ExcusedPeriod, PeriodError } from '@/lib/excused';
import { comparePrayerRefs, findCurrentPrayer, shiftPrayerRef, type PrayerRef } from '@/lib/prayer-times';
import { deleteExcusedPeriod, saveExcusedPeriod } from '@/stores/excused-period-store';
import { selectPrayerLog, usePrayerLogStore } from '@/stores/prayer-log-store';
import { showToast } from '@/stores/toast-store';

import { PrayerRefPicker } from './PrayerRefPicker';

type PeriodSheetProps = {
  /** Undefined for a new period. */
  period?: ExcusedPeriod;
  /** Opens an ongoing period with an end already suggested. */
  isEnding?: boolean;
  onClose: () => void;
};

/** Starts, ends, corrects or deletes an excused period. */
export function PeriodSheet({ period, isEnding = false, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentPrayer = findCurrentPrayer(usePrayerSchedule(), useNow());
  const isCurrentLogged = usePrayerLogStore(
    ({ partitions }) => selectPrayerLog(partitions, currentPrayer) !== undefined,
  );
  const [start, setStart] = useState(period?.start ?? shiftPrayerRef(currentPrayer, isCurrentLogged ? 1 : 0));
  const [end, setEnd] = useState(period?.end ?? suggestEnd(start, currentPrayer));
  const [hasEnded, setHasEnded] = useState(isEnding || Boolean(period?.end));
  const [error, setError] = useState<PeriodError | null>(null);

  function savePeriod(): void {
    const saveError = saveExcusedPeriod({ start, end: hasEnded ? end : null }, period);
    setError(saveError);
    if (!saveError) onClose();
  }

  function deletePeriod(deletedPeriod: ExcusedPeriod): void {
    deleteExcusedPeriod(deletedPeriod);
    onClose();
    showToast({
      message: t('excused.editor.deleted'),
      action: { label: t('common.undo'), onPress: () => saveExcusedPeriod(deletedPeriod, deletedPeriod) },
    });
  }

  return (
    <Sheet
      title={t('excused.editor.title')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="negative" message={t(`excused.editor.errors.${error}`)} />}
          <Button label={t('common.save')} onPress={savePeriod} />
        </>
      }
    >
      <PrayerRefPicker label={t('excused.editor.firstPrayer')} value={start} onChange={setStart} />
      <ListGroup>
        <SwitchRow title={t('excused.editor.hasEnded')} isOn={hasEnded} onChange={setHasEnded} />
      </ListGroup>
      {hasEnded && <PrayerRefPicker label={t('excused.editor.lastPrayer')} value={end} onChange={setEnd} />}
      {period && (
        <Button
          label={t('excused.editor.delete')}
          icon="delete"
          variant="destructive"
          isCompact
          onPress={() => deletePeriod(period)}
        />
      )}
    </Sheet>
  );
}

/** Returns the prayer before the current one, so that the current prayer is due again, but not one before `start`. */
function suggestEnd(start: PrayerRef, currentPrayer: PrayerRef): PrayerRef {
  const previousPrayer = shiftPrayerRef(currentPrayer, -1);
  return comparePrayerRefs(previousPrayer, start) < 0 ? start : previousPrayer;
}

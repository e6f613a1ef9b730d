import { countRecords, RECORD_SECTION_NAMES, type Backup, type RecordSectionName } from '@/lib/backup';

import { waitForActiveWrites } from '../persistence';
import { RECORD_STORES, type SectionRecords } from './backup-stores';
import { createProgressReporter, type ProgressListener } from './progress-reporter';

async function mergeSection<Name extends RecordSectionName>(
  name: Name,
  records: SectionRecords[Name][],
  onPartitionMerged: (recordCount: number) => Promise<void>,
): Promise<void> {
  const store = RECORD_STORES[name];
  const recordsByPartitionId = new Map<string, SectionRecords[Name][]>();
  for (const record of records) {
    const partitionId = store.getPartitionId(record);
    const partitionRecords = recordsByPartitionId.get(partitionId);
    if (partitionRecords) partitionRecords.push(record);
    else recordsByPartitionId.set(partitionId, [record]);
  }
  for (const partitionRecords of recordsByPartitionId.values()) {
    store.merge(partitionRecords);
    await waitForActiveWrites();
    await onPartitionMerged(partitionRecords.length);
  }
}

/** Merges and writes the records of `backup` one partition at a time, yielding to the event loop in between. */
export async function mergeRecords(backup: Backup, onProgress?: ProgressListener): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  const totalCount = countRecords(backup);
  let mergedCount = 0;
  for (const name of RECORD_SECTION_NAMES) {
    await mergeSection(name, backup[name], (recordCount) => {
      mergedCount += recordCount;
      return reportProgress(mergedCount / totalCount);
    });
  }
}

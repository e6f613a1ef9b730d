/** The fields that every stored record has. A deleted record is kept as a tombstone so that a backup can be merged. */
export type StoredRecord = { updatedAt: number; isDeleted?: true };

/** The records of one storage key, by record key. Includes tombstones. */
export type Partition<T> = Readonly<Record<string, T>>;

/** Returns the record at `key`, or undefined if it is absent or deleted. */
export function getActiveRecord<T extends StoredRecord>(
  partition: Partition<T> | undefined,
  key: string,
): T | undefined {
  const record = partition?.[key];
  return record?.isDeleted ? undefined : record;
}

/** Returns the records of `partition` that are not deleted. */
export function listActiveRecords<T extends StoredRecord>(partition: Partition<T> | undefined): T[] {
  return Object.values(partition ?? {}).filter((record) => !record.isDeleted);
}

/** Returns whether `candidate` replaces `existing` in a merge. A tie keeps `existing`. */
export function isNewerRecord(candidate: StoredRecord, existing: StoredRecord | undefined): boolean {
  return existing === undefined || candidate.updatedAt > existing.updatedAt;
}

/** Returns the `updatedAt` of an edit at `now`, which exceeds that of `existing` even if the clock was set back. */
export function getNextUpdatedAt(existing: StoredRecord | null | undefined, now: number): number {
  return Math.max(now, (existing?.updatedAt ?? 0) + 1);
}

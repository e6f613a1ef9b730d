import { z } from 'zod';

import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  backupSchema,
  countRecords,
  RECORD_SECTION_NAMES,
  type Backup,
  type RecordSectionName,
} from './backup-schema';

type BackupError =
  | { cause: 'tooLarge' | 'unreadable' | 'notJson' | 'otherApp' | 'newerVersion' }
  /** `path` names the field, such as `prayerLogs[3].date`. */
  | { cause: 'invalidDate' | 'invalidField' | 'instantInSeconds'; path: string };

export type BackupResult = { backup: Backup } | { error: BackupError };

type BackupEnvelope = Omit<Backup, RecordSectionName> & Record<RecordSectionName, unknown[]>;

const RECORD_BATCH_SIZE = 20;

const envelopeSchema = backupSchema.extend(
  Object.fromEntries(RECORD_SECTION_NAMES.map((name) => [name, z.custom(Array.isArray)])),
);
const appHeaderSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_FORMAT_VERSION) });

/** Epoch seconds from 2001 to 2286. Read as milliseconds, they are early in 1970 and lose every merge. */
const EPOCH_SECONDS_RANGE = { min: 1e9, max: 1e10 };

/** Returns the name of the first instant field of `record`, such as `updatedAt`, that holds epoch seconds. */
function findFieldInSeconds(record: Record<string, unknown>): string | undefined {
  return Object.keys(record).find((name) => {
    const value = record[name];
    const isInRange =
      typeof value === 'number' && value >= EPOCH_SECONDS_RANGE.min && value < EPOCH_SECONDS_RANGE.max;
    return isInRange && name.endsWith('At');
  });
}

function describeIssue(error: z.ZodError, parentPath: PropertyKey[] = []): BackupError {
  const path = z.core.toDotPath([...parentPath, ...(error.issues[0]?.path ?? [])]);
  const isDateField = /(date|weekStart|skippedDates\[\d+\])$/i.test(path);
  return { cause: isDateField ? 'invalidDate' : 'invalidField', path };
}

function findUnitError(
  record: Record<string, unknown> | null,
  parentPath: PropertyKey[] = [],
): BackupError | undefined {
  const field = record && findFieldInSeconds(record);
  return field ? { cause: 'instantInSeconds', path: z.core.toDotPath([...parentPath, field]) } : undefined;
}

/** Validates everything but the items of the record sections. */
function parseEnvelope(text: string): { envelope: BackupEnvelope } | { error: BackupError } {
  let json: unknown;
  try {
    // `trim` also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { error: { cause: 'notJson' } };
  }

  if (!appHeaderSchema.safeParse(json).success) return { error: { cause: 'otherApp' } };
  if (newerVersionSchema.safeParse(json).success) return { error: { cause: 'newerVersion' } };

  const result = envelopeSchema.safeParse(json);
  if (!result.success) return { error: describeIssue(result.error) };
  const envelope = result.data as BackupEnvelope;
  const error =
    findUnitError(envelope) ??
    findUnitError(envelope.settings, ['settings']) ??
    findUnitError(envelope.location, ['location']);
  return error ? { error } : { envelope };
}

/**
 * Validates all of a backup file's `text`, and resolves to the backup or the first fault. `onProgress` is
 * awaited between batches of records with the fraction done, so that the caller can yield to the event loop.
 */
export async function parseBackup(
  text: string,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<BackupResult> {
  const envelopeResult = parseEnvelope(text);
  if ('error' in envelopeResult) return envelopeResult;
  const { envelope } = envelopeResult;

  const totalCount = countRecords(envelope);
  let parsedCount = 0;
  for (const name of RECORD_SECTION_NAMES) {
    const recordSchema: z.ZodType<Record<string, unknown>> = z.compile(backupSchema.shape[name].element);
    const records = envelope[name];
    for (let index = 0; index < records.length; index += 1) {
      if (index % RECORD_BATCH_SIZE === 0) await onProgress?.(parsedCount / totalCount);
      const result = recordSchema.safeParse(records[index]);
      if (!result.success) return { error: describeIssue(result.error, [name, index]) };
      const error = findUnitError(result.data, [name, index]);
      if (error) return { error };
      records[index] = result.data;
      parsedCount += 1;
    }
  }
  return { backup: envelope as Backup };
}

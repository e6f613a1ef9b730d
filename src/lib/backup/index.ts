export {
  type Backup,
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  countRecords,
  MAX_BACKUP_MEGABYTES,
  RECORD_SECTION_NAMES,
  type RecordSectionName,
} from './backup-schema';
export { mergePreferences } from './merge-preferences';
export { type BackupResult, parseBackup } from './parse-backup';

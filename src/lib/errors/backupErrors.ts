import { formatDate } from '@/lib/date/format';
import type { LocalDate } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';

export type DataProblem =
  | { type: 'missing' | 'invalid' | 'duplicate' | 'mismatch'; field: string }
  | { type: 'missing_reference'; field: string; referencedTable: string }
  | { type: 'overlap'; date: LocalDate };

interface RowLocation {
  tableName: string;
  /** Starts at 1. */
  rowNumber: number;
}

export type BackupRefusal =
  | { reason: 'empty_file' | 'unreadable_archive' | 'encrypted_archive' }
  | { reason: 'not_a_backup' | 'multiple_backups' }
  | { reason: 'invalid_json' | 'newer_version' | 'unknown_version' }
  | { reason: 'json_too_large' | 'too_many_entries'; limit: number }
  | { reason: 'insufficient_space'; missingByteCount: number }
  | { reason: 'invalid_data'; problem: DataProblem; row?: RowLocation };

export type BackupErrorDetail = { code: 'backup_refused' } & BackupRefusal;

/** Rounds up, in the decimal units that both OSs show in their storage settings. */
function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.ceil(megabytes / 100) / 10} GB`;
}

function describeProblem(problem: DataProblem): string {
  switch (problem.type) {
    case 'missing':
      return `“${problem.field}” is missing`;
    case 'invalid':
      return `“${problem.field}” isn’t valid`;
    case 'duplicate':
      return `“${problem.field}” repeats an earlier row`;
    case 'mismatch':
      return `“${problem.field}” doesn’t agree with the related row`;
    case 'missing_reference':
      return `“${problem.field}” refers to a missing ${problem.referencedTable}`;
    case 'overlap':
      return `it overlaps another block on ${formatDate(problem.date, 'shortWithYear')}`;
  }
}

export function getBackupErrorMessage(refusal: BackupRefusal): string {
  switch (refusal.reason) {
    case 'empty_file':
      return 'That file is empty. It may not have finished downloading.';
    case 'unreadable_archive':
      return 'That file is damaged, incomplete or not a zip. Try another copy.';
    case 'encrypted_archive':
      return 'That zip has a password. Zip it again without one.';
    case 'not_a_backup':
      return 'That zip isn’t a Goldseam backup. Look for a name that starts with “goldseam-backup”.';
    case 'multiple_backups':
      return 'That zip holds more than one backup. Zip the one you want by itself.';
    case 'invalid_json':
      return 'The backup.json inside is damaged, or isn’t saved as UTF-8. Try the original file.';
    case 'newer_version':
      return 'That backup was made by a newer version. Update Goldseam, then import it.';
    case 'unknown_version':
      return 'That backup has a version that Goldseam doesn’t know. Try the original file.';
    case 'json_too_large':
      return `The backup’s records, without photos, are over the limit of ${formatByteCount(refusal.limit)}.`;
    case 'too_many_entries':
      return `The backup is over the limit of ${formatCount(refusal.limit, 'file')}.`;
    case 'insufficient_space':
      return `Your phone doesn’t have enough free space. Free at least ${formatByteCount(refusal.missingByteCount)}, then try again.`;
    case 'invalid_data': {
      const { row, problem } = refusal;
      const location = row ? ` in table ${row.tableName}, row ${row.rowNumber}` : '';
      return `The backup has an error${location}: ${describeProblem(problem)}. Correct it, or try another copy.`;
    }
  }
}

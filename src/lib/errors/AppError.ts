import type { BackupErrorDetail } from './backupErrors';
import type { ScheduleErrorDetail } from './scheduleErrors';

export type ErrorDetail =
  | ScheduleErrorDetail
  | BackupErrorDetail
  | { code: 'check_in_not_open' }
  | { code: 'check_in_closed' }
  | { code: 'check_in_exists' }
  | { code: 'invalid_reflection' }
  | { code: 'unreadable_photo' }
  | { code: 'invalid_task_name' }
  | { code: 'duplicate_task_name' }
  | { code: 'task_not_found' }
  | { code: 'challenges_incomplete' }
  | { code: 'reward_already_picked' }
  | { code: 'blocked_app_limit'; limit: number }
  | { code: 'disk_full' }
  | { code: 'unexpected' };

/** An expected refusal. `message` is technical; `getErrorMessage` gives the text that users see. */
export class AppError extends Error {
  readonly detail: ErrorDetail;

  constructor(detail: ErrorDetail, message: string) {
    super(message);
    this.name = 'AppError';
    this.detail = detail;
  }
}

/** Matches SQLITE_FULL, ENOSPC, NSFileWriteOutOfSpaceError and the zip library's short write. */
const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|enough space|failed to write extracted file/i;

/** Classifies a thrown value, or its serialized form from RTK Query. */
export function getErrorDetail(error: unknown): ErrorDetail {
  if (typeof error === 'object' && error !== null && 'detail' in error) {
    return error.detail as ErrorDetail;
  }
  return DISK_FULL_PATTERN.test(String(error)) ? { code: 'disk_full' } : { code: 'unexpected' };
}

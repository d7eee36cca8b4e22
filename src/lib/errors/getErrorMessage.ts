import { REFLECTION_MAX_LENGTH } from '@/lib/checkIns/reflection';
import { TASK_NAME_MAX_LENGTH } from '@/lib/tasks/names';

import { getErrorDetail } from './AppError';
import { getBackupErrorMessage } from './backupErrors';
import { getScheduleErrorMessage } from './scheduleErrors';

/** Returns the user-facing text for `error`. */
export function getErrorMessage(error: unknown): string {
  const detail = getErrorDetail(error);
  switch (detail.code) {
    case 'check_in_not_open':
      return 'Check-in opens when this block starts.';
    case 'check_in_closed':
      return 'Check-in for this block has closed.';
    case 'check_in_exists':
      return 'You have already checked in to this block.';
    case 'invalid_reflection':
      return `Write a reflection of up to ${REFLECTION_MAX_LENGTH} characters.`;
    case 'unreadable_photo':
      return 'That photo couldn’t be read. Take or choose another.';
    case 'invalid_task_name':
      return `Use a name of 1 to ${TASK_NAME_MAX_LENGTH} characters.`;
    case 'duplicate_task_name':
      return 'That name is already in use. Choose another.';
    case 'task_not_found':
      return 'That task has been deleted.';
    case 'challenges_incomplete':
      return 'Finish today’s three challenges to open a box.';
    case 'reward_already_picked':
      return 'You have opened today’s box. New ones arrive tomorrow.';
    case 'blocked_app_limit':
      return `Your phone can block up to ${detail.limit} apps. Choose fewer; your earlier selection stays for now.`;
    case 'backup_refused':
      return getBackupErrorMessage(detail);
    case 'disk_full':
      return 'Your phone’s storage is full. Free some space, then try again.';
    case 'unexpected':
      return 'Something went wrong. Please try again.';
    default:
      return getScheduleErrorMessage(detail);
  }
}

import { AppError } from '@/lib/errors/AppError';
import type { BackupRefusal, DataProblem } from '@/lib/errors/backupErrors';

export function createBackupError(refusal: BackupRefusal, message: string): AppError {
  return new AppError({ code: 'backup_refused', ...refusal }, message);
}

export function createRowError(
  tableName: string,
  rowIndex: number,
  problem: DataProblem,
): AppError {
  return createBackupError(
    { reason: 'invalid_data', problem, row: { tableName, rowNumber: rowIndex + 1 } },
    `tables.${tableName}[${rowIndex}]: ${JSON.stringify(problem)}`,
  );
}

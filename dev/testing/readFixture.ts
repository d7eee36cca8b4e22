import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Both files hold the same data, as of 2027-02-04 at 14:00 in Berlin. */
export function readFixture(fileName: 'backup.zip' | 'database.sqlite'): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../../fixtures/version-1', fileName)));
}

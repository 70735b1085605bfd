import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { MEGABYTE } from '@core/contract/limits';

/** Both systems count as free a reserve that apps cannot write to. */
const RESERVE_BYTES = 200 * MEGABYTE;

/**
 * Whether a write failed for lack of space. Android mostly says so. On iOS the
 * file library reports a missing file or no reason, so the free space decides.
 */
export async function failedOnFullDisk(failure: unknown): Promise<boolean> {
  return (
    String(failure).includes('ENOSPC') ||
    (await getFSInfo()).freeSpace < RESERVE_BYTES
  );
}

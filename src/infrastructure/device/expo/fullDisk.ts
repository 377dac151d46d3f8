import { Paths } from 'expo-file-system';

/** File systems refuse writes a little before their free space reaches zero. */
const RESERVE_BYTES = 16 * 1024 * 1024;

/** iOS words a failed write in the phone's language and gives no code, so the free space has to tell the cause. */
export const blameFullDisk = (error: unknown, neededBytes: number): unknown =>
  Paths.availableDiskSpace < neededBytes + RESERVE_BYTES ? new Error('ENOSPC: no space left on device') : error;

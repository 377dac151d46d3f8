import { dayOf } from '@/src/shared/day';

export const BACKUP_EXTENSION = '.glovekeep';

export const backupFileName = (madeAt: Date) => `Glovekeep-${dayOf(madeAt)}${BACKUP_EXTENSION}`;

/** The vault's largest file is a PDF of 25 MB, and its largest record a sketch of about 1 MB. */
export const BACKUP_LIMITS = { bytes: 20e9, rows: 2_000_000, recordBytes: 4e6, imageBytes: 32e6 } as const;

export const COUNTED_TABLES = ['vehicles', 'documents', 'services', 'readings', 'reports', 'images'] as const;

/** What a backup holds. */
export interface Contents {
  madeAt: string;
  /** By table. */
  rows: Record<string, number>;
  /** Images that could not be read when the backup was made. Their records are in it, their bytes are not. */
  damagedImages: number;
}

import { readFile } from 'node:fs/promises';

import { readLicenseBarcode, type ScannedLicense } from '@/src/features/scanning/domain/licenseBarcode';
import { ProblemError } from '@/src/shared/problem';

/** Reads a file that holds the text of a license's barcode. */
export async function inspectLicense(file: string): Promise<ScannedLicense> {
  const license = readLicenseBarcode(await readFile(file, 'utf8'));
  if (!license) throw new ProblemError('scanning.license.otherCode');
  return license;
}

import type { Device } from '@/src/infrastructure/device/Device';
import type { Language } from '@/src/infrastructure/localization/languages';
import type { Scheme } from '@/src/infrastructure/theme/tokens';
import { writeWhole } from '@/src/infrastructure/vault/writeWhole';

/** Kept outside the vault, since the lock screen needs them before the key may be read. */
export interface Preferences {
  scheme: Scheme | 'system';
  language: Language | 'system';
}

export const FOLLOW_THE_PHONE: Preferences = { scheme: 'system', language: 'system' };

const fileOf = ({ files }: Device) => `${files.privateRoot}/preferences.json`;

export async function readPreferences(device: Device): Promise<Preferences> {
  try {
    if (!(await device.files.info(fileOf(device)))) return FOLLOW_THE_PHONE;
    return { ...FOLLOW_THE_PHONE, ...JSON.parse(new TextDecoder().decode(await device.files.read(fileOf(device)))) };
  } catch {
    // A damaged file must not stand between the driver and the lock screen.
    return FOLLOW_THE_PHONE;
  }
}

export async function writePreferences(device: Device, preferences: Preferences): Promise<void> {
  const draft = `${fileOf(device)}.new`;
  await writeWhole(device.files, draft, new TextEncoder().encode(JSON.stringify(preferences)));
  await device.files.remove(fileOf(device));
  await device.files.move(draft, fileOf(device));
}

import type { Device } from '@/src/infrastructure/device/Device';
import { LANGUAGES, type Language } from '@/src/infrastructure/localization/languages';
import type { Scheme } from '@/src/infrastructure/theme/tokens';
import { writeWhole } from '@/src/infrastructure/vault/writeWhole';
import { createQueue } from '@/src/shared/queue';

/** Kept outside the vault, since the lock screen needs them before the key may be read. */
export interface Preferences {
  scheme: Scheme | 'system';
  language: Language | 'system';
}

export const FOLLOW_THE_PHONE: Preferences = { scheme: 'system', language: 'system' };

export const SCHEME_CHOICES = ['system', 'light', 'dark'] as const;

const fileOf = ({ files }: Device) => `${files.privateRoot}/preferences.json`;
const draftOf = (device: Device) => `${fileOf(device)}.new`;
const enqueue = createQueue();

export async function readPreferences(device: Device): Promise<Preferences> {
  try {
    // A kill between the last two steps of a write leaves only the draft.
    const [file, draft] = await Promise.all([fileOf(device), draftOf(device)].map((uri) => device.files.info(uri)));
    if (!file && !draft) return FOLLOW_THE_PHONE;
    const bytes = await device.files.read(file ? fileOf(device) : draftOf(device));
    const stored = JSON.parse(new TextDecoder().decode(bytes));
    return {
      scheme: SCHEME_CHOICES.find((scheme) => scheme === stored.scheme) ?? 'system',
      language: LANGUAGES.find((language) => language === stored.language) ?? 'system',
    };
  } catch {
    // A damaged file must not stand between the driver and the lock screen.
    return FOLLOW_THE_PHONE;
  }
}

/** Following the phone needs no file, so going back to it works on a full disk too. */
export const writePreferences = (device: Device, preferences: Preferences): Promise<void> =>
  enqueue(async () => {
    const { files } = device;
    if (preferences.scheme === 'system' && preferences.language === 'system') {
      await files.remove(draftOf(device));
      return files.remove(fileOf(device));
    }
    await writeWhole(files, draftOf(device), new TextEncoder().encode(JSON.stringify(preferences)));
    await files.remove(fileOf(device));
    await files.move(draftOf(device), fileOf(device));
  });

import { createPhoneStore, NEW_PHONE, type PhoneState, PROFILE_KEY } from '@/dev/system/phoneState';

export type ScreenSize = 'small' | 'phone' | 'tablet';

export interface Profile extends PhoneState {
  /** Names this phone's folder on the Node side. */
  id: string;
  screen: ScreenSize;
}

export const newProfile = (): Profile => ({ ...NEW_PHONE, id: crypto.randomUUID(), screen: 'phone' });

/** Each browser profile is one phone. */
export const profile = createPhoneStore<Profile>({
  ...newProfile(),
  ...JSON.parse(localStorage.getItem(PROFILE_KEY) ?? '{}'),
});

const remember = () => localStorage.setItem(PROFILE_KEY, JSON.stringify(profile.get()));
remember();
profile.subscribe(remember);

import { createObservable } from '@/src/shared/observable';

export type PermissionName = 'camera' | 'location' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
export type GpsBehavior = 'answers' | 'silent' | 'off';

export interface StoredNotification {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  target: string;
}

/** What a phone's system remembers while the app is not running. Plain JSON. */
export interface PhoneState {
  clockOffset: number;
  hasScreenLock: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  gps: GpsBehavior;
  storageFull: boolean;
  printingFails: boolean;
  scheduled: StoredNotification[];
  delivered: StoredNotification[];
}

export const ALL_GRANTED = { camera: 'granted', location: 'granted', notifications: 'granted' } as const;

export const NEW_PHONE: PhoneState = {
  clockOffset: 0,
  hasScreenLock: true,
  permissions: { camera: 'undetermined', location: 'undetermined', notifications: 'undetermined' },
  gps: 'answers',
  storageFull: false,
  printingFails: false,
  scheduled: [],
  delivered: [],
};

export interface PhoneStore {
  get(): PhoneState;
  update(change: Partial<PhoneState>): void;
}

export function createPhoneStore<State extends PhoneState>(initial: State) {
  const { get, set, subscribe } = createObservable(initial);
  return { get, subscribe, update: (change: Partial<State>) => set({ ...get(), ...change }) };
}

/** Where a browser's local storage holds its phone's state. */
export const PROFILE_KEY = 'devPhone';

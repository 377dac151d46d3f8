export type Unsubscribe = () => void;

export interface Permission {
  granted: boolean;
  canAskAgain: boolean;
}

export type AuthenticationResult = 'approved' | 'refused' | 'noScreenLock';

export interface Authenticator {
  /** A PIN, pattern or password counts; biometrics are not required. */
  hasScreenLock(): Promise<boolean>;
  /** A call that overlaps another is refused. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
}

export interface Clock {
  now(): Date;
}

export type AppPresence = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  current(): AppPresence;
  onChange(listener: (presence: AppPresence) => void): Unsubscribe;
}

export interface LocalNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** Handed back by `onOpened`. Stored unencrypted, as are the title and body. */
  target: string;
}

export interface Notifier {
  /** Creates or renames the Android channel. Call it before asking or scheduling. */
  prepare(channelName: string): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** On Android this can list alarms that a force-stop has cleared. */
  scheduledIds(): Promise<string[]>;
  /** Replaces one with the same id. A past date is rejected. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onOpened(listener: (target: string) => void): Unsubscribe;
}

export interface Position {
  latitude: number;
  longitude: number;
}

export interface Locator {
  requestPermission(): Promise<Permission>;
  /** Has no timeout of its own. Rejects when location is switched off. */
  watch(onFix: (position: Position) => void, onError: () => void): Promise<Unsubscribe>;
}

export interface SystemLinks {
  /** False where only the app's own settings page can be opened, so directions must be written out. */
  reachesSecuritySettings: boolean;
  openSecuritySettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Shows the number in the dialler; the driver places the call. Rejects without a dialler. */
  openDialler(phoneNumber: string): Promise<void>;
}

export interface Display {
  /** What this system calls confining the phone to one app. */
  pinning: 'guidedAccess' | 'appPinning';
  hasNativeAnimations: boolean;
  keepAwake(): Unsubscribe;
  /** Keeps the app's content out of the app switcher. Call it on each return to the foreground. */
  hideFromSwitcher(): Promise<void>;
}

export interface Haptics {
  /** Never throws. */
  play(feedback: 'success' | 'warning' | 'selection'): void;
}

export interface PhoneLocale {
  /** Language codes such as "de", most preferred first. */
  languages: string[];
  region: string | null;
  currency: string | null;
  uses24HourClock: boolean | null;
}

import type { FilePicker, ImageEditor, ImageSource, Printer, ShareSheet } from './media';
import type { Cipher, FileStore, Keystore, SqlDriver } from './storage';
import type {
  AppLifecycle,
  Authenticator,
  Clock,
  Display,
  Haptics,
  Locator,
  Notifier,
  PhoneLocale,
  SystemLinks,
} from './system';
import type { NativeViews } from './views';

/** All that the app asks of a phone. An entry point builds one and hands it to the root component. */
export interface Device {
  sql: SqlDriver;
  files: FileStore;
  keystore: Keystore;
  cipher: Cipher;
  authenticator: Authenticator;
  clock: Clock;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  locator: Locator;
  links: SystemLinks;
  display: Display;
  haptics: Haptics;
  locale(): PhoneLocale;
  imageSource: ImageSource;
  imageEditor: ImageEditor;
  filePicker: FilePicker;
  printer: Printer;
  shareSheet: ShareSheet;
  views: NativeViews;
}

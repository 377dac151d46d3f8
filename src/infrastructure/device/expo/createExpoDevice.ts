import type { Device } from '../Device';
import { lifecycle } from './lifecycle';
import { nativeViews } from './views/nativeViews';

/** Each getter evaluates its adapter and Expo module on first use, so that launch pays only for the lock screen. */
export const createExpoDevice = (): Device => ({
  clock: { now: () => new Date() },
  lifecycle,
  views: nativeViews,
  get sql() {
    return (require('./sql') as typeof import('./sql')).sql;
  },
  get files() {
    return (require('./files') as typeof import('./files')).files;
  },
  get keystore() {
    return (require('./keystore') as typeof import('./keystore')).keystore;
  },
  get cipher() {
    return (require('./cipher') as typeof import('./cipher')).cipher;
  },
  get authenticator() {
    return (require('./authenticator') as typeof import('./authenticator')).authenticator;
  },
  get notifier() {
    return (require('./notifier') as typeof import('./notifier')).notifier;
  },
  get locator() {
    return (require('./locator') as typeof import('./locator')).locator;
  },
  get links() {
    return (require('./links') as typeof import('./links')).links;
  },
  get display() {
    return (require('./display') as typeof import('./display')).display;
  },
  get haptics() {
    return (require('./haptics') as typeof import('./haptics')).haptics;
  },
  get locale() {
    return (require('./locale') as typeof import('./locale')).locale;
  },
  get imageSource() {
    return (require('./imageSource') as typeof import('./imageSource')).imageSource;
  },
  get imageEditor() {
    return (require('./imageEditor') as typeof import('./imageEditor')).imageEditor;
  },
  get filePicker() {
    return (require('./filePicker') as typeof import('./filePicker')).filePicker;
  },
  get printer() {
    return (require('./printer') as typeof import('./printer')).printer;
  },
  get shareSheet() {
    return (require('./shareSheet') as typeof import('./shareSheet')).shareSheet;
  },
});

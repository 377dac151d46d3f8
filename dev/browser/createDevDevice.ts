import { cipher } from '@/src/infrastructure/device/expo/cipher';
import type { Device } from '@/src/infrastructure/device/Device';

import { display } from './display';
import { filePicker } from './filePicker';
import { imageEditor } from './imageEditor';
import { imageSource } from './imageSource';
import { links } from './links';
import { locale } from './locale';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { files, keystore, sql } from './storage';
import { system } from './system';
import { BarcodeScanner } from './views/BarcodeScanner';
import { DatePicker } from './views/DatePicker';
import { PdfView } from './views/PdfView';

export const createDevDevice = (): Device => ({
  ...system.services,
  sql,
  files,
  keystore,
  links,
  display,
  locale,
  imageSource,
  filePicker,
  printer,
  shareSheet,
  haptics: { play: () => {} },
  views: { datePickerIsDialog: true, DatePicker, PdfView, BarcodeScanner },
  // Requires are inlined, so these getters leave Expo's modules unevaluated until first use, as on a phone.
  get cipher() {
    return cipher;
  },
  get imageEditor() {
    return imageEditor;
  },
});

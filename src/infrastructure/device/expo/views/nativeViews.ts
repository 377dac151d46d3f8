import { Platform } from 'react-native';

import type { NativeViews } from '../../views';

const datePickerIsDialog = Platform.OS === 'android';

export const nativeViews: NativeViews = {
  datePickerIsDialog,
  get DatePicker() {
    return datePickerIsDialog
      ? (require('./DateDialog') as typeof import('./DateDialog')).DateDialog
      : (require('./DateWheels') as typeof import('./DateWheels')).DateWheels;
  },
  get PdfView() {
    return (require('./PdfView') as typeof import('./PdfView')).PdfView;
  },
  get BarcodeScanner() {
    return (require('./BarcodeScanner') as typeof import('./BarcodeScanner')).BarcodeScanner;
  },
};

import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  locale: string;
  dark: boolean;
  onChange(value: Date): void;
  /** Called only by a picker that is its own dialog. */
  onDismiss(): void;
}

export interface PdfViewProps {
  /** A file with a space-free ASCII name. Show one view at a time. */
  uri: string;
  label: string;
  onLoad(): void;
  /** The file is damaged or locked with a password. */
  onError(): void;
}

export interface BarcodeScannerProps {
  /** A license carries PDF417; a VIN label Code 39, Code 128, Data Matrix or QR. */
  subject: 'license' | 'vin';
  torch: boolean;
  /** Called again and again while a code is in view. */
  onScan(payload: string): void;
  onError(): void;
}

/** The PDF view and the scanner fill their parent. */
export interface NativeViews {
  /** True where mounting the picker opens a system dialog; otherwise it draws in place. */
  datePickerIsDialog: boolean;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}

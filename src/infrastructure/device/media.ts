import type { Permission } from './system';

/** A plaintext copy in the cache, metadata included. Its sides are 0 when the system could not read them. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

/** Each picking call gives an empty list on cancel. */
export interface ImageSource {
  requestCameraPermission(): Promise<Permission>;
  takePhoto(): Promise<PickedImage[]>;
  /** `limit` is at least 1. Older pickers can return more. */
  pickFromGallery(limit: number): Promise<PickedImage[]>;
  /** What was picked while Android destroyed the app's activity. Given once. */
  collectPending(): Promise<PickedImage[]>;
}

export type BitmapEdit =
  | { resize: { width: number } | { height: number } }
  | { rotate: 90 | 180 | 270 }
  | { crop: { originX: number; originY: number; width: number; height: number } };

/** Decoded, upright pixels in native memory. */
export interface Bitmap {
  width: number;
  height: number;
  /** Gives a new bitmap, to be released too. Resizing also enlarges. */
  edit(edit: BitmapEdit): Promise<Bitmap>;
  /** Encodes without metadata into a plaintext cache file and gives its URI. */
  save(format: 'jpeg' | 'png', quality: number): Promise<string>;
  release(): void;
}

export interface ImageEditor {
  /** Decodes at full size. Rejects a file that is no image. */
  decode(uri: string): Promise<Bitmap>;
  /** Decodes to about `longestSide`, never holding the full-size pixels. Can leave a copy in the image caches. */
  decodeReduced(uri: string, longestSide: number): Promise<Bitmap>;
  clearCaches(): Promise<void>;
}

export interface PickedFile {
  /** A plaintext copy in the cache. */
  uri: string;
  name: string;
}

/** Each picking call gives null on cancel. */
export interface FilePicker {
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  pickFolder(): Promise<string | null>;
  /** Copies a file into a picked folder, under a free name like its own, and gives the copy's URI. */
  copyIntoFolder(fileUri: string, folderUri: string): Promise<string>;
}

/** Measured in points. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** True where margins must come from the HTML's `@page` rule; elsewhere the printer applies `page.margin`. */
  needsCssMargins: boolean;
  /** Gives the URI of a PDF in the cache. Has no timeout, and overlapping calls can hang. */
  print(html: string, page: PageSetup): Promise<string>;
}

export interface ShareSheet {
  /** Resolves alike whether the driver picked a target or canceled. The target may read the file later. */
  share(uri: string, options: { mimeType: string; title: string }): Promise<void>;
}

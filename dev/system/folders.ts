export const PRIVATE_ROOT = 'file:///documents/Glovekeep';
export const CACHE_ROOT = 'file:///cache';

/** The cache subfolders in which Expo's modules leave plaintext copies. */
export type CacheFolder = 'ImagePicker' | 'ImageManipulator' | 'DocumentPicker' | 'Print';

/** A folder outside the app, as the folder picker hands it over. */
export const publicFolder = (name: string): string => `file:///storage/${name}`;

import { nativeModule } from './nativeSide';

/** expo-file-system's own in-memory native side. */
export const fileSystem = nativeModule('FileSystem', {
  ...jest.requireActual('@/node_modules/expo-file-system/mocks/FileSystem'),
  pickDirectoryAsync: jest.fn(),
});

export const nativeFile = fileSystem.FileSystemFile.prototype;

beforeEach(() => {
  fileSystem.__resetMockFileSystem();
  fileSystem.availableDiskSpace = 1e9;
});

// Files that the app passes to other apps: downloaded media, calendar events and posters.
import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'exports');

/** Creates the export directory and returns the destination for `fileName` in it. */
export function prepareExportFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteExportFiles(): void {
  const directory = getDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

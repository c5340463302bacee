import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { PracticeFiles } from '../practice';

/** plugins/withoutPracticeBackup.js excludes this directory from backups by name. */
const root = new Directory(Paths.document, 'practice');

export function getPracticeFile(path: string): File {
  return new File(root, path);
}

function findEntry(path: string): File | Directory | undefined {
  return [new Directory(root, path), getPracticeFile(path)].find((entry) => entry.exists);
}

function withHandle<Result>(file: File, mode: FileMode, task: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

export const practiceFiles: PracticeFiles = {
  listDirectories() {
    const entries = root.exists ? root.list() : [];
    return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
  },

  createDirectory: (path) => new Directory(root, path).create({ intermediates: true }),

  importFile: ({ uri }, path) => new File(uri).move(getPracticeFile(path)),

  // An overwriting move deletes the target first, so a crash can leave only the new file.
  readText(path) {
    const candidates = [getPracticeFile(path), getPracticeFile(`${path}.new`)];
    return candidates.find((file) => file.exists)?.textSync() ?? null;
  },

  writeText(path, text) {
    const newFile = getPracticeFile(`${path}.new`);
    newFile.write(text);
    newFile.moveSync(getPracticeFile(path), { overwrite: true });
  },

  readBytes: (path, offset, length) =>
    withHandle(getPracticeFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  appendBytes(path, bytes) {
    const file = getPracticeFile(path);
    if (!file.exists) file.create();
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  moveFile: (path, newPath) => getPracticeFile(path).moveSync(getPracticeFile(newPath)),
  removePath: (path) => findEntry(path)?.delete(),
  getSizeBytes: (path) => findEntry(path)?.size ?? 0,
  getFreeBytes: () => Paths.availableDiskSpace,
};

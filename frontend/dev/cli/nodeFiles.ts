import * as fs from 'node:fs';
import { join } from 'node:path';

import type { PracticeFiles } from '../../src/services/practice';

export function createNodeFiles(rootDirectory: string): PracticeFiles {
  const resolvePath = (path: string) => join(rootDirectory, path);

  function getSizeBytes(path: string): number {
    const stats = fs.statSync(resolvePath(path));
    if (stats.isFile()) return stats.size;
    const names = fs.readdirSync(resolvePath(path));
    return names.reduce((sum, name) => sum + getSizeBytes(join(path, name)), 0);
  }

  function moveFile(path: string, newPath: string) {
    fs.renameSync(resolvePath(path), resolvePath(newPath));
  }

  return {
    listDirectories: () => fs.readdirSync(rootDirectory),
    createDirectory: (path) => fs.mkdirSync(resolvePath(path), { recursive: true }),
    importFile: ({ uri }, path) => fs.promises.copyFile(new URL(uri), resolvePath(path)),
    readText: (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readFileSync(resolvePath(path), 'utf8') : null,
    writeText(path, text) {
      fs.writeFileSync(resolvePath(`${path}.new`), text);
      moveFile(`${path}.new`, path);
    },
    readBytes(path, offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, getSizeBytes(path) - offset)));
      const descriptor = fs.openSync(resolvePath(path), 'r');
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      fs.closeSync(descriptor);
      return bytes;
    },
    appendBytes: (path, bytes) => fs.appendFileSync(resolvePath(path), bytes),
    moveFile,
    removePath: (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    getSizeBytes,
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}

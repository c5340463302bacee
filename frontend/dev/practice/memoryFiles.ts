import type { PickedAudioFile, PracticeFiles } from '../../src/services/practice';

/** Each file is the list of blocks that were appended to it. */
export type FileBlocks = Map<string, Uint8Array[]>;

interface MemoryFilesOptions {
  readPickedFile(file: PickedAudioFile): Promise<Uint8Array>;
  blocksByPath?: FileBlocks;
  onChange?(path: string): void;
}

export function createMemoryFiles({
  readPickedFile,
  blocksByPath = new Map(),
  onChange,
}: MemoryFilesOptions): PracticeFiles {
  const getBlocks = (path: string) => blocksByPath.get(path) ?? [];
  const listTree = (root: string) =>
    [...blocksByPath.keys()].filter((path) => path === root || path.startsWith(`${root}/`));

  function setBlocks(path: string, blocks: Uint8Array[]) {
    blocksByPath.set(path, blocks);
    onChange?.(path);
  }

  function removePath(root: string) {
    for (const path of listTree(root)) {
      blocksByPath.delete(path);
      onChange?.(path);
    }
  }

  function getSizeBytes(root: string) {
    const blocks = listTree(root).flatMap(getBlocks);
    return blocks.reduce((sum, block) => sum + block.length, 0);
  }

  function readBytes(path: string, offset: number, length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, getSizeBytes(path) - offset)));
    let position = -offset;
    for (const block of getBlocks(path)) {
      if (position >= bytes.length) break;
      const overlap = block.subarray(Math.max(0, -position), bytes.length - position);
      bytes.set(overlap, Math.max(0, position));
      position += block.length;
    }
    return bytes;
  }

  return {
    listDirectories: () => [
      ...new Set([...blocksByPath.keys()].map((path) => path.split('/')[0]!)),
    ],
    createDirectory() {},
    importFile: async (file, path) => setBlocks(path, [await readPickedFile(file)]),
    readText: (path) =>
      blocksByPath.has(path) ? new TextDecoder().decode(readBytes(path, 0, Infinity)) : null,
    writeText: (path, text) => setBlocks(path, [new TextEncoder().encode(text)]),
    readBytes,
    appendBytes: (path, bytes) => setBlocks(path, [...getBlocks(path), bytes.slice()]),
    moveFile(path, newPath) {
      setBlocks(newPath, getBlocks(path));
      removePath(path);
    },
    removePath,
    getSizeBytes,
    getFreeBytes: () => Infinity,
  };
}

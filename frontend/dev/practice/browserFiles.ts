import type { PracticeFiles } from '../../src/services/practice';
import { createMemoryFiles, type FileBlocks } from './memoryFiles';

/**
 * PracticeFiles is synchronous, as the phone's file system is. So the browser serves it from
 * memory, and copies changes to the Cache API for the next page load.
 */
export async function loadBrowserFiles(): Promise<PracticeFiles> {
  const cache = await caches.open('practice');
  const blocksByPath: FileBlocks = new Map();
  for (const request of await cache.keys()) {
    const buffer = await (await cache.match(request))!.arrayBuffer();
    blocksByPath.set(new URL(request.url).pathname.slice(1), [new Uint8Array(buffer)]);
  }

  const changedPaths = new Set<string>();
  let pendingWrites = Promise.resolve();

  async function persistChanges() {
    for (const path of changedPaths) {
      changedPaths.delete(path);
      const blocks = blocksByPath.get(path);
      if (blocks) await cache.put(`/${path}`, new Response(new Blob(blocks as BlobPart[])));
      else await cache.delete(`/${path}`);
    }
  }

  return createMemoryFiles({
    blocksByPath,
    readPickedFile: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    onChange(path) {
      changedPaths.add(path);
      // Audio is written in many appends, and a record always follows the last one.
      if (path.endsWith('.json')) pendingWrites = pendingWrites.then(persistChanges);
    },
  });
}

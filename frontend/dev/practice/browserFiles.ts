/**
 * PracticeFiles is synchronous, as the phone's file system is. So the browser serves it from
 * memory, and copies changes to the Cache API for the next page load.
 */
import { createMemoryFiles, type FileBlocks } from './memoryFiles';

const blocksByPath: FileBlocks = new Map();
const changedPaths = new Set<string>();
let cache: Cache | undefined;
let pendingWrites = Promise.resolve();

export async function restoreBrowserFiles(): Promise<void> {
  // The Cache API exists only on localhost and HTTPS.
  if (!window.isSecureContext) return;
  cache = await caches.open('practice');
  for (const request of await cache.keys()) {
    const buffer = await (await cache.match(request))!.arrayBuffer();
    blocksByPath.set(new URL(request.url).pathname.slice(1), [new Uint8Array(buffer)]);
  }
}

async function persistChanges(): Promise<void> {
  for (const path of changedPaths) {
    changedPaths.delete(path);
    const blocks = blocksByPath.get(path);
    if (blocks) await cache?.put(`/${path}`, new Response(new Blob(blocks as BlobPart[])));
    else await cache?.delete(`/${path}`);
  }
}

export const browserFiles = createMemoryFiles({
  blocksByPath,
  readPickedFile: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  onChange(path) {
    changedPaths.add(path);
    // Audio is written in many appends, and a JSON record always follows the last one.
    if (path.endsWith('.json')) pendingWrites = pendingWrites.then(persistChanges);
  },
});

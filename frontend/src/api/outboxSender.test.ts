import { randomUUID } from 'node:crypto';

import type { Socket } from 'socket.io-client';
import type { StateStorage } from 'zustand/middleware';

import { startTestServer, type TestServer } from '../../../scripts/testServer';
import { createOutboxStore, type OutboxEntry } from '../store/outboxStore';
import type { MessageResponse } from './generated';
import { startOutboxSender } from './outboxSender';
import { createSocket } from './socket';

const IMAGE = { uri: 'file:///photo.jpg', width: 4, height: 3 };

let server: TestServer;
let cleanups: (() => void)[];
let recipientId: string;
let receivedTexts: (string | null)[];

function createMemoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createUserSocket(userId: string): Socket {
  const socket = createSocket({ apiUrl: server.url, getToken: () => userId, onRefused() {} });
  cleanups.push(() => socket.disconnect());
  return socket;
}

/** Starts the sender's outbox, with its socket closed. */
function startApp({
  accountId = randomUUID(),
  storage = createMemoryStorage(),
  uploadImage = async (): Promise<string> => randomUUID(),
} = {}) {
  const store = createOutboxStore(accountId, storage);
  const socket = createUserSocket(accountId);
  const acknowledgedMessages: MessageResponse[] = [];
  const onAcknowledged = (message: MessageResponse) => acknowledgedMessages.push(message);
  cleanups.push(startOutboxSender({ store, socket, uploadImage, onAcknowledged }));

  function queueMessages(...contents: Partial<OutboxEntry>[]) {
    for (const content of contents) {
      store
        .getState()
        .addEntry({ clientId: randomUUID(), recipientId, createdAtMs: 0, ...content });
    }
  }
  return { accountId, storage, store, socket, acknowledgedMessages, queueMessages };
}

async function waitUntil(condition: () => boolean): Promise<void> {
  while (!condition()) {
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

function waitForText(text: string): Promise<void> {
  return waitUntil(() => receivedTexts.includes(text));
}

beforeAll(async () => {
  server = await startTestServer('socket_stand_in');
});

beforeEach(async () => {
  cleanups = [];
  receivedTexts = [];
  recipientId = randomUUID();
  const socket = createUserSocket(recipientId).connect();
  socket.on('message:new', (message: MessageResponse) => receivedTexts.push(message.text));
  await waitUntil(() => socket.connected);
});

afterEach(() => cleanups.forEach((cleanup) => cleanup()));

afterAll(() => server.stopServer());

test('messages queued offline are sent in order on connection', async () => {
  const app = startApp();
  app.queueMessages({ text: 'Intro' }, { text: 'Verse' }, { text: 'Chorus' });

  app.socket.connect();

  await waitForText('Chorus');
  expect(receivedTexts).toEqual(['Intro', 'Verse', 'Chorus']);
});

test('queued messages survive a restart', async () => {
  const { accountId, storage, queueMessages } = startApp();
  queueMessages({ text: 'Intro' }, { text: 'Verse' });

  startApp({ accountId, storage }).socket.connect();

  await waitForText('Verse');
  expect(receivedTexts).toEqual(['Intro', 'Verse']);
});

test('another account on the phone has its own outbox', async () => {
  const { storage, queueMessages } = startApp();
  queueMessages({ text: 'Private' });

  const { store } = startApp({ storage });

  await waitUntil(store.persist.hasHydrated);
  expect(store.getState().entries).toEqual([]);
});

test('a message whose acknowledgement was lost is delivered once', async () => {
  const app = startApp();
  await app.socket.connect().emitWithAck('stand-in:fail-next-send', 'lost_acknowledgement');

  app.queueMessages({ text: 'Intro' }, { text: 'Verse' });

  await waitForText('Verse');
  expect(receivedTexts).toEqual(['Intro', 'Verse']);
});

test('sending resumes by itself after the connection drops', async () => {
  const app = startApp();
  app.socket.connect();
  await waitUntil(() => app.socket.connected);
  app.socket.io.engine.close();
  await waitUntil(() => app.socket.disconnected);

  app.queueMessages({ text: 'Intro' });

  await waitForText('Intro');
  expect(receivedTexts).toEqual(['Intro']);
});

test('a blocked message is acknowledged with its reason and never received', async () => {
  const app = startApp();
  app.socket.connect();

  app.queueMessages({ text: 'block' }, { text: 'Verse' });

  await waitForText('Verse');
  expect(app.acknowledgedMessages[0]).toMatchObject({ state: 'blocked', reason: 'harassment' });
  expect(receivedTexts).toEqual(['Verse']);
});

test('a rate-limited message keeps its position', async () => {
  const app = startApp();
  await app.socket.connect().emitWithAck('stand-in:fail-next-send', 'rate_limited');

  app.queueMessages({ text: 'Intro' }, { text: 'Verse' });

  await waitForText('Verse');
  expect(receivedTexts).toEqual(['Intro', 'Verse']);
});

test('only a refused message stays in the outbox', async () => {
  const app = startApp();
  await app.socket.connect().emitWithAck('stand-in:fail-next-send', 'user_blocked');

  app.queueMessages({ text: 'Intro' }, { text: 'Verse' });

  await waitUntil(() => app.acknowledgedMessages.length === 1);
  expect(app.store.getState().entries).toMatchObject([
    { text: 'Intro', error: { code: 'user_blocked' } },
  ]);
});

test('text waits for the upload of an earlier image', async () => {
  const app = startApp({
    uploadImage: () => new Promise((resolve) => setTimeout(() => resolve(randomUUID()), 200)),
  });
  app.socket.connect();

  app.queueMessages({ image: IMAGE }, { text: 'This one' });

  await waitForText('This one');
  expect(receivedTexts).toEqual([null, 'This one']);
});

test('an unfinished upload does not delay another thread', async () => {
  const app = startApp({ uploadImage: () => new Promise(() => {}) });
  app.socket.connect();

  app.queueMessages({ image: IMAGE, recipientId: randomUUID() }, { text: 'Intro' });

  await waitForText('Intro');
  expect(receivedTexts).toEqual(['Intro']);
});

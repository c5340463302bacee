import { startTestServer, type TestServer } from '../../../scripts/testServer';
import { createApiClient } from './client';
import { createHold, listCards, searchProviders } from './generated';

const HOLD_REQUEST = {
  serviceId: '6f1c2f5e-0c5b-4f0e-9d3a-2b7c8d9e0a1b',
  start: '2027-01-11T10:00:00+08:00',
};

let server: TestServer;

function createTestClient(initialToken = 'valid-token') {
  const session = { token: initialToken, isEnded: false };
  const client = createApiClient({
    apiUrl: server.url,
    getToken: () => session.token,
    onUnauthorized: () => (session.isEnded = true),
  });
  return { client, session };
}

beforeAll(async () => {
  server = await startTestServer('http_stand_in');
});

describe('with the server running', () => {
  test('a call carries the token and returns the body', async () => {
    const response = await listCards({ client: createTestClient().client });

    expect(response.data.items).toMatchObject([{ brand: 'visa', last4: '4242' }]);
  });

  test('search filters reach the server unchanged', async () => {
    const { client } = createTestClient();

    await searchProviders({
      client,
      query: {
        text: 'R&B 結他+100%',
        district: ['sha_tin', 'tai_po'],
        maxPriceHKD: 300,
        date: null,
      },
    });

    const searches = await client.instance.get('/stand-in/searches');
    expect(searches.data).toMatchObject([
      { text: 'R&B 結他+100%', district: ['sha_tin', 'tai_po'], maxPriceHKD: 300, date: null },
    ]);
  });

  test('a 409 rejects with the code that the app translates', async () => {
    const { client } = createTestClient();

    await expect(createHold({ client, body: HOLD_REQUEST })).rejects.toMatchObject({
      code: 'slot_taken',
    });
  });

  test('a 401 ends the session', async () => {
    const { client, session } = createTestClient('revoked-token');

    await expect(listCards({ client })).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(session.isEnded).toBe(true);
  });

  test('a 401 for a token that has since been replaced keeps the new session', async () => {
    const { client, session } = createTestClient('revoked-token');
    client.instance.interceptors.request.use((request) => {
      session.token = 'valid-token';
      return request;
    });

    await expect(listCards({ client })).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(session.isEnded).toBe(false);
  });

  test('a response slower than 15 seconds times out', async () => {
    const { client } = createTestClient();
    await client.instance.post('/stand-in/delays/17');

    await expect(listCards({ client })).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('with the server stopped', () => {
  beforeAll(() => server.stopServer());

  test('a call fails as offline and keeps the session', async () => {
    const { client, session } = createTestClient();

    await expect(listCards({ client })).rejects.toMatchObject({ code: 'offline' });
    expect(session.isEnded).toBe(false);
  });
});

afterAll(() => server.stopServer());

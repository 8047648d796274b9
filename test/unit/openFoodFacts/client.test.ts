import { once } from 'node:events';
import { createServer } from 'node:http';

import { createOpenFoodFactsClient } from '@/services/openFoodFacts/client';

import { ONLINE_RECORDS } from '../../support/onlineRecords';

const [NUTELLA_RECORD] = ONLINE_RECORDS;
const EMPTY_REPLY = { status: 200, body: { count: 0, products: [] } };

let server;
let requests;

/** Starts a loopback server that sends `reply`, or never answers when it is null. */
async function createClient(reply, options = {}) {
  requests = [];
  server = createServer((request, response) => {
    requests.push({ url: new URL(request.url, 'http://127.0.0.1'), headers: request.headers });
    if (reply === null) return;
    response.statusCode = reply.status;
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createOpenFoodFactsClient({
    baseUrl,
    appName: 'Tapespoon',
    appVersion: '1.0.0',
    contact: '',
    isBrowser: false,
    ...options,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('requests', () => {
  test("a search sends the spec's parameters, with the term as text", async () => {
    await (await createClient(EMPTY_REPLY)).search('m&m 100% masło');

    expect(requests[0].url.pathname).toBe('/cgi/search.pl');
    expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
      search_terms: 'm&m 100% masło',
      search_simple: '1',
      action: 'process',
      json: '1',
      page_size: '20',
      fields: expect.stringMatching(/^code,product_name,brands,nutriments/),
    });
  });

  test.each([
    ['', 'Tapespoon/1.0.0'],
    ['team@example.org', 'Tapespoon/1.0.0 (team@example.org)'],
  ])('the contact %p gives the User-Agent %p', async (contact, expected) => {
    await (await createClient(EMPTY_REPLY, { contact })).search('oats');
    expect(requests[0].headers['user-agent']).toBe(expected);
  });

  test('a browser identifies the app by parameters', async () => {
    await (await createClient(EMPTY_REPLY, { isBrowser: true })).search('oats');
    expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
      app_name: 'Tapespoon',
      app_version: '1.0.0',
    });
  });
});

describe('search replies', () => {
  test('an empty page is a success', async () => {
    expect(await (await createClient(EMPTY_REPLY)).search('oats')).toEqual({
      status: 'success',
      value: [],
    });
  });

  test('bad and repeated records do not spoil the page', async () => {
    const products = [null, { product_name: 'No code' }, NUTELLA_RECORD, NUTELLA_RECORD];
    const client = await createClient({ status: 200, body: { count: 4, products } });
    expect((await client.search('nutella')).value.map(({ name }) => name)).toEqual(['Nutella']);
  });

  test.each([
    [429, '<html>Too many requests</html>'],
    [503, '<html>Unavailable</html>'],
    [200, '<html>Sign in to this network</html>'],
    [200, { products: [] }],
  ])('status %i with %j is "busy" after one request', async (status, body) => {
    expect(await (await createClient({ status, body })).search('oats')).toEqual({ status: 'busy' });
    expect(requests).toHaveLength(1);
  });

  test('a timeout is "unreachable"', async () => {
    expect(await (await createClient(null, { timeoutMs: 50 })).search('oats')).toEqual({
      status: 'unreachable',
    });
  });

  test('a dropped connection is "unreachable"', async () => {
    const client = await createClient(null);
    server.on('request', (request) => request.socket.destroy());
    expect(await client.search('oats')).toEqual({ status: 'unreachable' });
  });

  test('an aborted search ends without a reply', async () => {
    const client = await createClient(null, { timeoutMs: 0 });
    const controller = new AbortController();
    server.on('request', () => controller.abort());
    expect(await client.search('oats', controller.signal)).toEqual({ status: 'unreachable' });
  });
});

describe('barcode replies', () => {
  test('a known code is read from the v2 product path', async () => {
    const client = await createClient({
      status: 200,
      body: { status: 1, product: NUTELLA_RECORD },
    });
    expect((await client.byBarcode('3017620422003')).value.name).toBe('Nutella');
    expect(requests[0].url.pathname).toBe('/api/v2/product/3017620422003.json');
  });

  test.each([404, 200])('HTTP %i with status 0 is "not found"', async (status) => {
    const client = await createClient({ status, body: { status: 0 } });
    expect(await client.byBarcode('96385074')).toEqual({ status: 'success', value: null });
  });

  test('a product without any field keeps its code', async () => {
    const client = await createClient({ status: 200, body: { status: 1, product: {} } });
    expect((await client.byBarcode('96385074')).value).toMatchObject({
      barcode: '96385074',
      name: '',
    });
  });
});

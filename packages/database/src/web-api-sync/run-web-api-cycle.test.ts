import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, afterEach, beforeEach, test } from 'node:test';
import { webApiClient } from '@pos/api-clients';
import { createFakeSecureStore } from '../../../../dev/fakes/cloud/fake-secure-store.ts';
import {
  addParty,
  addPayment,
  addProduct,
  cancelAsMistake,
  dumpDatabase,
  openTestShop,
  sellItems,
} from '../../test/index.ts';
import {
  getDocumentSyncState,
  listRejectedRecords,
  retryRejectedRecords,
  runWebApiCycle,
  saveWebApiEndpoint,
} from '../index.ts';

const API_KEY = 'secret-api-key';
const acceptAll = ({ rows }) => ({ body: { accepted: rows.map((row) => row.id), rejected: [] } });

let shop, product, receivedBatches, createReply;

const server = createServer(async (request, response) => {
  const batch = await json(request);
  receivedBatches.push(batch);
  const reply = request.headers.authorization === `Bearer ${API_KEY}` ? await createReply(batch) : { status: 401 };
  if (reply) response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body));
  else response.destroy();
});
await once(server.listen(0, '127.0.0.1'), 'listening');
const url = `http://127.0.0.1:${server.address().port}/sync`;
after(() => server.close());

beforeEach(async () => {
  shop = { ...(await openTestShop()), webApiService: webApiClient, secureStore: createFakeSecureStore() };
  product = await addProduct(shop, { gstRateBasisPoints: 1800, openingStockMilli: 1_000_000 });
  receivedBatches = [];
  createReply = acceptAll;
  await saveWebApiEndpoint(shop, { url, apiKey: API_KEY });
});
afterEach(() => shop.database.close());

const listReceivedRows = (table) =>
  receivedBatches.filter((batch) => batch.table === table).flatMap((batch) => batch.rows);
const sellProduct = (options = {}) => sellItems(shop, { items: [{ product, quantityMilli: 2000 }], ...options });
const getSyncState = ({ id }) => getDocumentSyncState(shop.executor, id);

function stubTableReply(table, createTableReply) {
  createReply = (batch) => (batch.table === table ? createTableReply(batch) : acceptAll(batch));
}

test('a sale made offline is pending, and becomes synced after reconnecting', async () => {
  createReply = () => null;
  const invoice = await sellProduct();
  await assert.rejects(runWebApiCycle(shop), { code: 'serverUnreachable' });
  const offlineState = await getSyncState(invoice);

  createReply = acceptAll;
  await runWebApiCycle(shop);
  assert.deepEqual([offlineState, await getSyncState(invoice)], ['pending', 'synced']);
});

test('a document row has its amounts in rupees', async () => {
  await sellProduct();
  await runWebApiCycle(shop);
  assert.partialDeepStrictEqual(listReceivedRows('Document'), [
    { number: 'INV-0001', status: 'paid', subTotal: 200, cgst: 18, total: 236, paid: 236 },
  ]);
});

test('rows are sent in batches of 200', async () => {
  await sellProduct({ items: Array(450).fill({ product }) });
  await runWebApiCycle(shop);
  assert.deepEqual(
    receivedBatches.filter((batch) => batch.table === 'DocLine').map((batch) => batch.rows.length),
    [200, 200, 50],
  );
});

test('nothing is sent when nothing has changed', async () => {
  await runWebApiCycle(shop);
  receivedBatches = [];
  await runWebApiCycle(shop);
  assert.deepEqual(receivedBatches, []);
});

test('a sale sends the product again with its new stock', async () => {
  await runWebApiCycle(shop);
  await sellProduct();
  await runWebApiCycle(shop);
  assert.deepEqual(
    listReceivedRows('Product').map((row) => row.stock),
    [1000, 998],
  );
});

test('a collection sends the party and its invoice again', async () => {
  const customer = await addParty(shop);
  await sellProduct({ customer, payments: [] });
  await runWebApiCycle(shop);
  await addPayment(shop, { partyId: customer.id, amountPaise: 36_00 });
  await runWebApiCycle(shop);
  assert.deepEqual(
    [listReceivedRows('Party').at(-1).balance, listReceivedRows('Document').at(-1).status],
    [200, 'partPaid'],
  );
});

test('a cancellation sends the stock move again as zero', async () => {
  const invoice = await sellProduct();
  await runWebApiCycle(shop);
  await cancelAsMistake(shop, invoice, 'cash');
  await runWebApiCycle(shop);
  assert.deepEqual(
    listReceivedRows('StockMove')
      .filter((row) => row.docId === invoice.id)
      .map((row) => row.qtyDelta),
    [-2, 0],
  );
});

test('a row that changes in flight is sent again', async () => {
  stubTableReply('Product', async (batch) => {
    createReply = acceptAll;
    await sellProduct();
    return acceptAll(batch);
  });
  await runWebApiCycle(shop);
  assert.equal(listReceivedRows('Product').at(-1).stock, 998);
});

async function sellAndRejectLine() {
  const invoice = await sellProduct();
  stubTableReply('DocLine', ({ rows }) => ({
    body: { accepted: [], rejected: [{ id: rows[0].id, reason: 'Unknown HSN' }] },
  }));
  await runWebApiCycle(shop);
  return invoice;
}

test('a rejected row keeps its reason', async () => {
  await sellAndRejectLine();
  assert.partialDeepStrictEqual((await listRejectedRecords(shop.executor)).items, [
    { label: 'INV-0001', reason: 'DocLine: Unknown HSN' },
  ]);
});

test('a rejected row is sent again only after a retry', async () => {
  const invoice = await sellAndRejectLine();
  createReply = acceptAll;
  await runWebApiCycle(shop);
  const stateBeforeRetry = await getSyncState(invoice);

  await retryRejectedRecords(shop);
  await runWebApiCycle(shop);
  assert.deepEqual([stateBeforeRetry, await getSyncState(invoice)], ['error', 'synced']);
});

test('an id that is missing from the reply stays pending', async () => {
  const invoice = await sellProduct();
  stubTableReply('Payment', () => ({ body: { accepted: [], rejected: [] } }));
  await runWebApiCycle(shop);
  assert.equal(await getSyncState(invoice), 'pending');
});

for (const [reply, code] of [
  [{ body: { ok: true } }, 'unexpectedReply'],
  [{ status: 401 }, 'apiKeyRefused'],
  [{ status: 503 }, 'serverFailure'],
]) {
  test(`the reply ${JSON.stringify(reply)} fails with ${code} and leaves the row pending`, async () => {
    const invoice = await sellProduct();
    stubTableReply('Document', () => reply);
    await assert.rejects(runWebApiCycle(shop), { code });
    assert.equal(await getSyncState(invoice), 'pending');
  });
}

test('no PIN hash is sent', async () => {
  await runWebApiCycle(shop);
  assert.doesNotMatch(JSON.stringify(receivedBatches), /hash|salt/i);
});

test('the API key is not in the database', async () => {
  assert.ok(!JSON.stringify(await dumpDatabase(shop.executor)).includes(API_KEY));
});

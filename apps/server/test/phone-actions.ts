/** What a simulated phone can be told to do. It runs in its own process, because RxDB opens one database in each. */
import { createBackendClient } from '@pos/api-clients';
import * as database from '@pos/database';
import * as testing from '@pos/database/testing';
import { DomainError, getImagePath, RECORD_TYPES } from '@pos/domain';
import { createSeededRandom } from '../../../dev/tools/seeded-random.ts';
import { createFakeSecureStore } from '../../../dev/fakes/cloud/fake-secure-store.ts';
import { createFakeFileStore } from '../../../dev/fakes/files/fake-file-store.ts';
import { createNodeSqlDriver } from '@pos/database/node';

const FAILURE_CODES = ['invalidInput', 'databaseCorrupt', 'storageFull'];

/** To restart a phone, pass its `databasePath` and the `secretEntries` that `getSecretEntries` returned. */
export async function openPhone({
  baseUrl,
  seed = 1,
  clockSkewSeconds = 0,
  databasePath = ':memory:',
  secretEntries = [],
}) {
  const random = createSeededRandom(seed);
  const secrets = new Map(secretEntries);
  const driver = testing.observeDriver(createNodeSqlDriver(databasePath), { recordsStatements: false });
  const device = await testing.openTestDevice({ driver });
  const phone = {
    ...device,
    ...createBackendClient({ baseUrl, secureStore: createFakeSecureStore(secrets) }),
    fileStore: createFakeFileStore(),
    staffId: (await database.listStaff(device.executor))[0]?.id,
  };
  const { executor } = phone;
  phone.clock.advanceTime({ seconds: clockSkewSeconds });

  async function listRecords(recordType) {
    const rows = await executor.selectFrom(`${recordType}Records`).select('data').orderBy('id').execute();
    return rows.map((row) => JSON.parse(row.data));
  }

  const pickRecord = async (recordType) => random.pickItem(await listRecords(recordType));
  const pickInvoice = async () =>
    random.pickItem((await listRecords('document')).filter((document) => document.type === 'invoice'));
  const pickItems = async () => [
    { product: await pickRecord('product'), quantityMilli: random.getInteger(1, 5) * 1000 },
  ];

  const operations = {
    sellForCash: async () => testing.sellItems(phone, { items: await pickItems() }),
    sellOnCredit: async () =>
      testing.sellItems(phone, { items: await pickItems(), customer: await pickRecord('party'), payments: [] }),
    returnItem: async () => testing.addNote(phone, await pickInvoice(), { values: [1000], refundMode: 'cash' }),
    cancelInvoice: async () => testing.cancelAsMistake(phone, await pickInvoice(), 'cash'),
    collectPayment: async () => ({
      id: await testing.addPayment(phone, {
        partyId: (await pickRecord('party')).id,
        amountPaise: random.getInteger(1, 300) * 100,
      }),
    }),
    addCustomer: () => testing.addParty(phone, { name: `Customer ${random.getInteger(1, 9999)}` }),
    editProduct: async (fields = { salePricePaise: random.getInteger(10, 500) * 100 }) =>
      testing.addProduct(phone, { ...(await pickRecord('product')), ...fields }),
  };

  const actions = {
    ...operations,
    getSecretEntries: () => [...secrets],
    async createShop(signInInput, productCount) {
      phone.staffId = (await testing.setUpTestShop(phone)).id;
      for (let index = 0; index < productCount; index++)
        await testing.addProduct(phone, {
          name: `Product ${index}`,
          gstRateBasisPoints: 1800,
          openingStockMilli: 1_000_000,
        });
      await testing.addParty(phone);
      await actions.turnOnReplication(signInInput);
    },
    async turnOnReplication(signInInput) {
      await database.linkAccount(phone, signInInput);
      await database.startReplication(phone);
    },
    async joinShop(signInInput) {
      const [shop] = await database.signInToJoin(phone, signInInput);
      await database.joinShop(phone, shop.id);
      phone.staffId = (await pickRecord('staff')).id;
    },
    /** Returns the ids of the records that the operations wrote. A refused operation is skipped. */
    async runRandomOperations(operationCount) {
      const ids = [];
      for (let index = 0; index < operationCount; index++) {
        phone.clock.advanceTime({ seconds: 60 });
        const record = await random
          .pickItem(Object.values(operations))()
          .catch((error) => {
            if (!(error instanceof DomainError) || FAILURE_CODES.includes(error.code)) throw error;
          });
        if (record) ids.push(record.id);
      }
      return ids;
    },
    async addPhoto(bytes) {
      const id = phone.generateId();
      await phone.fileStore.writeBytes(getImagePath(id), bytes);
      await operations.editProduct({ images: [{ id, width: 1, height: 1 }] });
      return id;
    },
    failNextStatement(text) {
      driver.shouldFail = (statement) => {
        if (statement.includes(text)) driver.shouldFail = () => false;
        return statement.includes(text);
      };
    },
    readPhoto: (id) => phone.fileStore.readBytes(getImagePath(id)),
    replicate: () => database.runReplicationCycle(phone),
    getSyncState: (documentId) => database.getDocumentSyncState(executor, documentId),
    listRecords,
    countRecords: (recordType) =>
      executor
        .selectFrom(`${recordType}Records`)
        .select(({ fn }) => fn.countAll().as('count'))
        .executeTakeFirstOrThrow()
        .then((row) => row.count),
    getPeakResidentMegabytes: () => Math.round(process.resourceUsage().maxRSS / 1000),
    dumpShop: async () => ({
      records: (await Promise.all(RECORD_TYPES.map(listRecords))).flat(),
      projections: await testing.dumpProjections(executor),
    }),
  };
  return { phone, actions };
}

export async function createActions(options) {
  return (await openPhone(options)).actions;
}

/** The table behind `command-access.test.ts`, which fails while an exported command is missing from it. */
import { DEFAULT_PARTY_FIELDS, DEFAULT_PRODUCT_FIELDS, getBusinessDate } from '@pos/domain';
import { createCategory, createStaff, recordExpense, saveDraft } from '../src/index.ts';
import { addDocument, buildDraft } from './document-data.ts';
import { addParty, addProduct, buildSaleInput, sellItems } from './shop-data.ts';
import { OWNER_PIN, RECOVERY_CODE } from './test-shop.ts';

const doNothing = async () => {};
const CLOUD_SERVICES = {
  accountService: { signIn: doNothing, signOut: doNothing },
  licenseService: { redeemVoucher: async () => '2030-01-01' },
  replicationService: { registerDevice: async () => '', removeDevice: doNothing },
  driveService: { signIn: async () => 'owner@example.com', signOut: doNothing },
  secureStore: { getSecret: async () => null, setSecret: doNothing, deleteSecret: doNothing },
};

const getToday = (shop) => getBusinessDate(shop.clock.getTimestamp());
const getId = async (saving) => (await saving).id;
const addCategory = (shop) => getId(createCategory(shop, { name: 'Tea' }));
const addSupplier = (shop) => addParty(shop, { type: 'supplier' });
const buildItems = async (shop) => [{ product: await addProduct(shop, { purchasePricePaise: 100_00 }) }];
const addSale = async (shop) => sellItems(shop, { items: await buildItems(shop) });
const buildSale = async (shop) => buildSaleInput(shop, { items: await buildItems(shop) });
const addSupplierDocument = async (shop, type) =>
  addDocument(shop, type, { items: await buildItems(shop), party: await addSupplier(shop) });
const buildParty = (shop, type) => ({ ...DEFAULT_PARTY_FIELDS, id: shop.generateId(), type, name: 'Imran' });
const buildStaff = (shop) => ({
  id: shop.generateId(),
  name: 'Kabir',
  role: 'cashier' as const,
  customPermissions: [],
  pin: '2468',
});
const buildExpense = (shop) => ({
  id: shop.generateId(),
  category: 'rent',
  date: getToday(shop),
  amountPaise: 100,
  gstPaise: 0,
  mode: 'cash' as const,
  note: '',
});

async function buildFinalization(shop, type, party) {
  const draft = await buildDraft(shop, type, { items: await buildItems(shop), party });
  await saveDraft(shop, draft);
  return { draft, expectedTotalPaise: 100_00, payment: null, refundMode: null };
}

function buildNote(shop, type, bill, refundMode) {
  const valuesByLineId = { [bill.lines[0].id]: 1000 };
  return { id: shop.generateId(), type, billId: bill.id, reason: 'returned', valuesByLineId, refundMode, notes: '' };
}

async function buildPayment(shop, kind, mode, partyFields = {}) {
  const partyId = await getId(addParty(shop, { openingBalancePaise: 100, ...partyFields }));
  const emptyFields = { dueDate: null, documentId: null, reference: null, note: '' };
  return { ...emptyFields, id: shop.generateId(), kind, mode, partyId, amountPaise: 100, date: getToday(shop) };
}

type CommandCase = [permission: string | null, createInput?: (owner) => unknown, services?: object];

/** A title starts with the command's name. A null permission admits every active staff member. */
export const COMMAND_CASES: Record<string, CommandCase> = {
  checkSale: ['sell', buildSale],
  completeSale: ['sell', buildSale],
  checkDraft: ['sell', async (shop) => buildFinalization(shop, 'invoice', await addParty(shop))],
  finalizeDraft: ['sell', async (shop) => buildFinalization(shop, 'invoice', await addParty(shop))],
  'finalizeDraft of a purchase': [
    'managePurchases',
    async (shop) => buildFinalization(shop, 'purchase', await addSupplier(shop)),
  ],
  deleteDraft: ['sell', async (shop) => (await buildFinalization(shop, 'invoice', undefined)).draft],
  convertDocument: ['sell', async (shop) => getId(addDocument(shop, 'quotation', { items: await buildItems(shop) }))],
  'convertDocument of a purchase order': [
    'managePurchases',
    (shop) => getId(addSupplierDocument(shop, 'purchaseOrder')),
  ],
  startCorrection: ['sell', (shop) => getId(addSale(shop))],
  'startCorrection of a purchase': ['managePurchases', (shop) => getId(addSupplierDocument(shop, 'purchase'))],
  createNote: ['createReturns', async (shop) => buildNote(shop, 'return', await addSale(shop), 'cash')],
  'createNote for a purchase': [
    'managePurchases',
    async (shop) => buildNote(shop, 'purchaseReturn', await addSupplierDocument(shop, 'purchase'), null),
  ],
  cancelDocument: [
    'cancelRecords',
    async (shop) => ({ id: await getId(addSale(shop)), reason: 'Mistake', refundMode: 'cash' }),
  ],
  setNumbering: ['changeSettings', () => ({ type: 'invoice', prefix: 'BILL', nextSequenceNumber: 5 })],
  setMonthFiled: ['administerShop', () => ({ month: '2026-01', isFiled: true })],

  recordPayment: ['collectPayments', (shop) => buildPayment(shop, 'payment', 'cash')],
  'recordPayment of a charge': ['sell', (shop) => buildPayment(shop, 'charge', null)],
  'recordPayment of a write-off': ['cancelRecords', (shop) => buildPayment(shop, 'writeOff', null)],
  'recordPayment of a refund': [
    'createReturns',
    (shop) => buildPayment(shop, 'refund', 'cash', { openingBalancePaise: -100 }),
  ],
  'recordPayment to a supplier': [
    'managePurchases',
    (shop) => buildPayment(shop, 'payment', 'cash', { type: 'supplier' }),
  ],
  cancelPayment: ['cancelRecords', async (shop) => ({ id: (await addSale(shop)).payments[0].id, reason: 'Mistake' })],
  recordExpense: ['manageExpenses', buildExpense],
  cancelExpense: [
    'cancelRecords',
    async (shop) => ({ id: await getId(recordExpense(shop, buildExpense(shop))), reason: 'Mistake' }),
  ],
  closeDay: [
    'viewReports',
    (shop) => ({ id: shop.generateId(), firstStartedAt: 0, openingCashPaise: 0, countedCashPaise: 0, note: '' }),
  ],

  saveParty: ['addCustomers', (shop) => buildParty(shop, 'customer')],
  'saveParty for a supplier': ['manageParties', (shop) => buildParty(shop, 'supplier')],
  'saveParty for an edit': ['manageParties', async (shop) => ({ ...(await addParty(shop)), name: 'Meena Devi' })],
  setPartyArchived: ['deleteRecords', async (shop) => ({ id: await getId(addParty(shop)), archived: true })],
  importParties: ['manageParties', () => ({ rows: [], options: { partyType: 'customer' } })],
  exportParties: ['manageParties'],
  authorizeReminder: ['sendReminders'],
  recordReminder: [
    'sendReminders',
    async (shop) => ({ partyId: await getId(addParty(shop)), documentId: null, channel: 'sms', body: 'Due' }),
  ],

  saveProduct: [
    'manageProducts',
    (shop) => ({ ...DEFAULT_PRODUCT_FIELDS, id: shop.generateId(), name: 'Salt', openingStockMilli: null }),
  ],
  archiveProduct: ['deleteRecords', (shop) => getId(addProduct(shop))],
  updateMrp: ['manageProducts', async (shop) => ({ productId: await getId(addProduct(shop)), mrpPaise: 200_00 })],
  setGstRates: [
    'manageProducts',
    async (shop) => ({ productIds: [await getId(addProduct(shop))], gstRateBasisPoints: 500, taxInclusive: true }),
  ],
  assignBarcodes: ['manageProducts', async (shop) => [await getId(addProduct(shop))]],
  importProducts: ['manageProducts', () => ({ rows: [], options: { taxInclusive: false, updatesStock: false } })],
  exportCatalogue: ['manageProducts'],
  createCategory: ['manageProducts', () => ({ name: 'Tea' })],
  renameCategory: ['manageProducts', async (shop) => ({ id: await addCategory(shop), name: 'Drinks' })],
  moveCategoryUp: ['manageProducts', addCategory],
  archiveCategory: ['deleteRecords', addCategory],
  adjustStock: [
    'manageStock',
    async (shop) => ({
      productId: await getId(addProduct(shop)),
      stockDeltaMilli: 1000,
      reason: 'correction',
      note: '',
    }),
  ],
  setNegativeStockAllowed: ['administerShop', () => true],

  updateShopProfile: ['changeSettings', () => ({ name: 'Tulsi Stores' })],
  saveBillSettings: ['changeSettings', () => ({ logo: null, bankDetails: '', terms: '', language: 'hi' })],
  updateAppLock: ['changeSettings', () => ({ timeoutMinutes: 30 })],
  enableBiometrics: ['changeSettings', () => ({ currentPin: OWNER_PIN })],
  disableBiometrics: ['changeSettings'],
  changePin: [null, () => ({ currentPin: OWNER_PIN, pin: '2468' })],
  createStaff: ['administerShop', buildStaff],
  updateStaff: [
    'administerShop',
    async (shop) => ({ id: await getId(createStaff(shop, buildStaff(shop))), role: 'manager' }),
  ],
  resetStaffPin: [
    'administerShop',
    async (shop) => ({ staffId: await getId(createStaff(shop, buildStaff(shop))), pin: '1357' }),
  ],
  replaceRecoveryCode: ['administerShop', () => ({ currentPin: OWNER_PIN, recoveryCode: RECOVERY_CODE })],

  redeemVoucher: [null, () => ({ code: 'AAAA-BBBB-CCCC' }), CLOUD_SERVICES],
  linkAccount: [
    'administerShop',
    () => ({ email: 'owner@example.com', code: '123456', deviceName: 'Phone' }),
    CLOUD_SERVICES,
  ],
  unlinkAccount: ['administerShop', undefined, CLOUD_SERVICES],
  startReplication: ['administerShop', undefined, CLOUD_SERVICES],
  stopReplication: ['administerShop'],
  removeDevice: ['administerShop', () => ({ deviceId: 'other-phone' }), CLOUD_SERVICES],
  saveWebApiEndpoint: ['administerShop', () => ({ url: 'https://example.com/sync', apiKey: 'key' }), CLOUD_SERVICES],
  stopWebApiSync: ['administerShop', undefined, CLOUD_SERVICES],
  retryRejectedRecords: ['administerShop'],

  setBackupSchedule: ['changeSettings', () => 'weekly'],
  confirmRestoredNumbering: ['changeSettings', () => ({ seriesLetter: 'B' })],
  exportBackup: ['administerShop', () => ({ fileName: 'backup.zip', exportFile: async () => true })],
  connectDrive: ['administerShop', undefined, CLOUD_SERVICES],
  disconnectDrive: ['administerShop', undefined, CLOUD_SERVICES],
};

/** These take a context but no staff member: they run in the background, before sign-in, or on device state only. */
export const DEVICE_ACTION_NAMES = [
  ...['setUpShop', 'signInToJoin', 'joinShop', 'verifyPin', 'recoverPinByCode', 'recoverPinByEmail'],
  ...['refreshLicense', 'runReplicationCycle', 'runWebApiCycle', 'createArchive', 'createBackupRunner'],
  ...['saveActiveCart', 'suspendCart', 'resumeCart', 'deleteSuspendedCart', 'saveDraft'],
  ...['findDriveEmail', 'signInToDrive', 'stageBackup', 'stageExternalBackup', 'compareWithShop', 'restoreBackup'],
];

import { expect, test, type PreviewPage } from '../preview-page';

type Step = string | RegExp | ((app: PreviewPage) => Promise<unknown>);

const openTab = (name: string) => (app: PreviewPage) => app.openTab(name);
const fillFields = (textsByLabel: Record<string, string>) => (app: PreviewPage) => app.fillFields(textsByLabel);

/** Navigates without a restart, to a screen that the sample shop has no button for. */
const openLink = (path: string) => (app: PreviewPage) =>
  app.page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Every screen and sheet that waits for SQLite: a path to start on, then steps. The last step opens it. */
const SCREENS: Record<string, Record<string, [string, ...Step[]]>> = {
  counter: {
    pos: ['/more', openTab('POS')],
    today: ['/', /^Sales today/],
    'held-bills': ['/', /^Besan/, 'View bill', 'Hold bill', '1 held'],
    'customer-picker': ['/', /^Besan/, 'View bill', /^Walk-in customer/],
    'day-close': ['/more', 'Day close'],
    'close-history': ['/day-close', 'Earlier closes'],
    'saved-close': [
      '/more',
      'Day close',
      fillFields({ 'Counted cash': '5045' }),
      'Close the day',
      (app) => app.getText('Day close 1').waitFor(),
      'Back',
      'Day close',
      'Earlier closes',
      /^Today/,
    ],
    expenses: ['/more', 'Expenses'],
  },
  documents: {
    documents: ['/', openTab('Documents')],
    document: ['/documents', /INV-0055/],
    'saved-sale': ['/', /^Besan/, /^Pay/, 'Complete sale', 'New sale', (app) => app.page.goForward()],
    cancellation: ['/documents', /INV-0055/, 'More actions', 'Cancel INV-0055'],
    'new-draft': ['/documents', 'New', 'Invoice'],
    'product-picker': ['/document/new', 'Add item'],
    settlement: ['/documents', /INV-0055/, 'More actions', /^Correct bill/, /^Finalise/],
    'saved-draft': ['/documents', /Draft$/],
    'low-stock-order': ['/documents', 'New', /^Order low stock/],
    'bill-picker': ['/documents', 'New', 'Return'],
    return: ['/document/new?type=return', /INV-0055/],
    numbering: ['/more', 'Bill numbers'],
  },
  parties: {
    parties: ['/', openTab('Parties')],
    collect: ['/today', 'Collect'],
    ledger: ['/parties', /^Imran/],
    'overdue-bills': ['/parties', /^Imran/, /^₹.* late$/],
    statement: ['/parties', /^Imran/, 'Share statement'],
    reminder: ['/parties', /^Imran/, 'Remind'],
    'party-editor': ['/parties', /^Imran/, 'More actions', 'Edit details'],
    reminders: ['/more', 'Remind all overdue'],
  },
  products: {
    products: ['/more', openTab('Products')],
    'product-editor': ['/products', /^Besan/],
    'stock-history': ['/products', /^Besan/, /^Adjust/],
    'stock-products': ['/products', 'Stock entry'],
    categories: ['/products', 'More options', /^Categories/],
    'archived-products': ['/products', 'More options', /^Archived/],
    labels: ['/products', /^Besan/, 'Labels'],
    'gst-rates': [
      '/product/new',
      fillFields({ Name: 'Poha', 'Sale price': '42' }),
      'Save product',
      /^Sales today/,
      /has no GST rate/,
    ],
  },
  reports: {
    reports: ['/more', 'Reports'],
    report: ['/reports', /^Sales/],
    'matching-bills': ['/reports/hsn', /1101/],
    'gst-returns': ['/reports', /^GST returns/],
    accountant: ['/reports', 'Send to accountant'],
  },
  settings: {
    'staff-member': ['/settings/staff', /^Arjun/],
    'activity-log': ['/more', /^Activity/],
    'rejected-records': ['/more', openLink('/settings/sync/rejected')],
  },
};

/** Runs in the page. SQLite answers nothing until `failStatements`, and only errors until `restoreStatements`. */
function suspendStatements() {
  const { postMessage } = Worker.prototype;
  const waitingPorts = [];
  const sendError = (port) => port.postMessage({ error: 'disk I/O error' });
  Worker.prototype.postMessage = (_, [port]) => waitingPorts.push(port);
  return {
    failStatements() {
      Worker.prototype.postMessage = (_, [port]) => sendError(port);
      waitingPorts.forEach(sendError);
    },
    restoreStatements() {
      Worker.prototype.postMessage = postMessage;
    },
  };
}

const runStep = (app: PreviewPage, step: Step) => (typeof step === 'function' ? step(app) : app.pressControl(step));

async function captureStates(app: PreviewPage, name: string, [path, ...steps]: [string, ...Step[]]) {
  const retryButtons = app.page.getByRole('button', { name: 'Try again' });
  await app.openPath(path);
  for (const step of steps.slice(0, -1)) await runStep(app, step);
  await app.waitUntilStable();

  const database = await app.page.evaluateHandle(suspendStatements);
  await runStep(app, steps.at(-1));
  await app.captureScreen(`loading/${name}`);

  await database.evaluate(({ failStatements }) => failStatements());
  await expect(retryButtons.last()).toBeVisible();
  await app.captureScreen(`query-error/${name}`);

  await database.evaluate(({ restoreStatements }) => restoreStatements());
  await retryButtons.last().click();
  await app.waitUntilStable();
  await expect(retryButtons.or(app.getLabelled('Loading'))).toHaveCount(0);
}

for (const [groupName, screens] of Object.entries(SCREENS)) {
  test(`a retry loads each failed screen of ${groupName}`, async ({ app }) => {
    test.slow();
    await app.loadSampleShop();
    for (const [name, route] of Object.entries(screens)) await test.step(name, () => captureStates(app, name, route));
  });
}

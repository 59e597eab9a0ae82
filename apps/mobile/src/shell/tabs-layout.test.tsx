import { addProduct } from '@pos/database/testing';
import { createTestPhone, expectText, openTab, pressControl, unlockApp } from '../../test';

let statements;

beforeEach(async () => {
  statements = [];
  const phone = createTestPhone();
  await phone.createShop((shop) => addProduct(shop, { openingStockMilli: 10_000 }));
  const { openSqlDriver } = phone.services;
  phone.services.openSqlDriver = async (path) => {
    const driver = await openSqlDriver(path);
    return {
      ...driver,
      executeQuery(sql, parameters) {
        statements.push(sql);
        return driver.executeQuery(sql, parameters);
      },
    };
  };
  await phone.launchApp();
  await unlockApp();
});

/** Returns the distinct SQL statements that ran during the sale. */
async function sellTea() {
  statements.length = 0;
  for (const name of ['Assam Tea, ₹100', 'Pay ₹100', 'Complete sale', 'New sale']) await pressControl(name);
  return new Set(statements);
}

async function visitTabs() {
  for (const tab of ['Documents', 'Products', 'Parties', 'POS']) await openTab(tab);
}

test('a sale runs no query of a hidden tab', async () => {
  const expectedStatements = await sellTea();
  await visitTabs();
  expect([...(await sellTea())].filter((sql) => !expectedStatements.has(sql))).toEqual([]);
});

test('a hidden tab shows the sale when it is opened again', async () => {
  await visitTabs();
  await sellTea();
  await openTab('Products');
  await expectText('9 pcs');
});

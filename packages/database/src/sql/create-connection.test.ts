import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createNodeSqlDriver } from '../node/index.ts';
import { createConnection } from './create-connection.ts';

async function openTestConnection(driver = createNodeSqlDriver(':memory:')) {
  const connection = createConnection(driver);
  await connection.executor.executeSql('CREATE TABLE items (name TEXT)');
  return connection;
}

const insertItem = (executor) => executor.executeSql("INSERT INTO items VALUES ('tea')");

async function countItems(executor) {
  const [{ itemCount }] = await executor.executeSql('SELECT count(*) AS itemCount FROM items');
  return itemCount;
}

test('a transaction that throws is rolled back', async () => {
  const connection = await openTestConnection();

  const transaction = connection.runTransaction(async (executor) => {
    await insertItem(executor);
    throw new Error('Refused');
  });

  await assert.rejects(transaction, /Refused/);
  assert.equal(await countItems(connection.executor), 0);
});

test('a ROLLBACK that fails is repeated before the next transaction', async () => {
  const driver = createNodeSqlDriver(':memory:');
  let isFailing = false;
  const connection = await openTestConnection({
    ...driver,
    async executeQuery(statement, parameters) {
      if (isFailing) throw new Error('disk I/O error');
      return driver.executeQuery(statement, parameters);
    },
  });
  const transaction = connection.runTransaction(async (executor) => {
    await insertItem(executor);
    isFailing = true;
  });
  await assert.rejects(transaction, /disk I\/O error/);

  isFailing = false;

  assert.equal(await connection.runTransaction(countItems), 0);
});

test('a query outside a running transaction waits for its commit', async () => {
  const connection = await openTestConnection();
  const transaction = connection.runTransaction(async (executor) => {
    await insertItem(executor);
    await setImmediate();
    await insertItem(executor);
  });

  const [itemCount] = await Promise.all([countItems(connection.executor), transaction]);

  assert.equal(itemCount, 2);
});

test('statements that a transaction starts together do not overlap in the driver', async () => {
  const driver = createNodeSqlDriver(':memory:');
  let runningCount = 0;
  let maxRunningCount = 0;
  const connection = await openTestConnection({
    ...driver,
    async executeQuery(statement, parameters) {
      maxRunningCount = Math.max(maxRunningCount, ++runningCount);
      await setImmediate();
      runningCount--;
      return driver.executeQuery(statement, parameters);
    },
  });

  await connection.runTransaction((executor) => Promise.all([insertItem(executor), insertItem(executor)]));

  assert.equal(maxRunningCount, 1);
});

test('closing lets a running transaction commit', async () => {
  const connection = await openTestConnection();
  const transaction = connection.runTransaction(async (executor) => {
    await setImmediate();
    await insertItem(executor);
    return countItems(executor);
  });

  await connection.close();

  assert.equal(await transaction, 1);
});

test('closing twice is harmless', async () => {
  const connection = await openTestConnection();
  await connection.close();

  await assert.doesNotReject(connection.close());
});

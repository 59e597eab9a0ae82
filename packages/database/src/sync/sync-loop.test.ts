import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { DomainError } from '@pos/domain';
import { startSyncLoop } from './sync-loop.ts';

let loop, cycleSeconds;
beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'] }));
afterEach(() => {
  loop.stop();
  mock.timers.reset();
});

function startLoop(errorCode?) {
  cycleSeconds = [];
  loop = startSyncLoop({
    clock: { getTimestamp: () => Date.now() },
    intervalMs: 10_000,
    onStatusChange() {},
    async runCycle() {
      cycleSeconds.push(Date.now() / 1000);
      if (errorCode) throw new DomainError({ code: errorCode });
    },
  });
}

async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) {
    await setImmediate();
    mock.timers.tick(1000);
  }
}

test('server failures back off from 1 to 30 minutes', async () => {
  startLoop('serverFailure');
  await advanceSeconds(91 * 60);
  assert.deepEqual(
    cycleSeconds.slice(1).map((second, index) => (second - cycleSeconds[index]) / 60),
    [1, 2, 4, 8, 16, 30, 30],
  );
});

test('a write does not shorten a backoff', async () => {
  startLoop('serverFailure');
  await advanceSeconds(1);
  loop.runSoon();
  await advanceSeconds(30);
  assert.deepEqual(cycleSeconds, [0]);
});

test('a refused key pauses the loop', async () => {
  startLoop('apiKeyRefused');
  await advanceSeconds(3600);
  assert.deepEqual(cycleSeconds, [0]);
});

test('a reconnect starts a cycle within a second', async () => {
  startLoop('serverUnreachable');
  await advanceSeconds(3);
  loop.runSoon();
  await advanceSeconds(1);
  assert.deepEqual(cycleSeconds, [0, 4]);
});

test('a reconnect starts a cycle after one that wrote before it failed', async () => {
  startLoop('serverUnreachable');
  loop.runSoon();
  await advanceSeconds(3);
  loop.runSoon();
  await advanceSeconds(1);
  assert.deepEqual(cycleSeconds, [0, 4]);
});

test('a write during a cycle starts another a second after it', async () => {
  startLoop();
  loop.runSoon();
  await advanceSeconds(5);
  assert.deepEqual(cycleSeconds, [0, 1]);
});

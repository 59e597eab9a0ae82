import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, unzipSync } from 'fflate';
import { createFakeArchiver } from './fake-archiver.ts';
import { createFakeFileStore } from './fake-file-store.ts';

test('a zip of an in-memory directory has its subdirectories', async () => {
  const fileStore = createFakeFileStore();
  await fileStore.writeText('cache/source/first.txt', 'first');
  await fileStore.writeText('cache/source/images/second.txt', 'second');
  await createFakeArchiver(fileStore).createZip('cache/source', 'cache/output.zip');
  assert.deepEqual(
    { ...unzipSync(await fileStore.readBytes('cache/output.zip')) },
    { 'first.txt': strToU8('first'), 'images/second.txt': strToU8('second') },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formatBackupFileName, parseBackupTimestamp } from './backup-files.ts';

test("any backup's time is read back from its file name", () => {
  const property = fc.property(fc.constantFrom('backup', 'safety-copy'), fc.nat(), (kind, epochSeconds) => {
    assert.equal(parseBackupTimestamp(formatBackupFileName(kind, epochSeconds * 1000)), epochSeconds * 1000);
  });
  fc.assert(property, { seed: 1 });
});

test('another file name has no time', () => {
  assert.equal(parseBackupTimestamp('photos.zip'), null);
});

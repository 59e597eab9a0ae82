import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DomainError } from '../domain-error.ts';
import { BACKUP_FORMAT, isSafeEntryName, parseManifest } from './manifest.ts';

test('no safe entry name leaves the output directory', () => {
  const nameArbitrary = fc.string({ unit: fc.constantFrom('..', '.', '/', 'a') }).filter(isSafeEntryName);
  const property = fc.property(nameArbitrary, (name) =>
    assert.match(posix.resolve('/output', name), /^\/output($|\/)/),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a manifest with arbitrary fields is refused with a typed error', () => {
  const jsonArbitrary = fc.record({
    format: fc.constantFrom(BACKUP_FORMAT, 'other'),
    formatVersion: fc.nat(2),
    createdAt: fc.jsonValue(),
    files: fc.jsonValue(),
  });
  fc.assert(
    fc.property(jsonArbitrary, (json) => assert.throws(() => parseManifest(json), DomainError)),
    { seed: 1 },
  );
});

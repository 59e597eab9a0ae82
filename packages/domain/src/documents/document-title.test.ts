import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDocument, buildLine, buildShopProfile } from '../../test/index.ts';
import { getDocumentTitle } from './document-title.ts';

for (const [description, profile, gstRateBasisPoints, expectedTitle] of [
  ['a regular shop', {}, 500, 'taxInvoice'],
  ['a regular shop that sells only 0% goods', {}, 0, 'billOfSupply'],
  ['a regular shop without a GSTIN', { gstin: null }, 500, 'invoice'],
  ['a composition shop', { registration: 'composition' }, 0, 'billOfSupply'],
  ['an unregistered shop', { registration: 'unregistered', gstin: null }, 0, 'bill'],
]) {
  test(`the invoice of ${description} is titled ${expectedTitle}`, () => {
    const invoice = buildDocument({ shop: buildShopProfile(profile), lines: [buildLine({ gstRateBasisPoints })] });
    assert.equal(getDocumentTitle(invoice), expectedTitle);
  });
}

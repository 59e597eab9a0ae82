import { addProduct, sellItems } from '@pos/database/testing';
import { waitFor } from '@testing-library/react-native';
import { openShop, openTab, pressControl } from '..';

test('the HSN-wise CSV has one row for each HSN and rate, with its totals', async () => {
  const phone = await openShop(async (shop) => {
    const tea = await addProduct(shop, { hsn: '0902', gstRateBasisPoints: 500 });
    const soap = await addProduct(shop, { name: 'Bath Soap', hsn: '3401', gstRateBasisPoints: 500 });
    const handWash = await addProduct(shop, { name: 'Hand Wash', hsn: '3401', gstRateBasisPoints: 1800 });
    await sellItems(shop, { items: [{ product: tea, quantityMilli: 2000 }, { product: soap }] });
    await sellItems(shop, { items: [{ product: tea }, { product: handWash, quantityMilli: 2000 }] });
  });
  await openTab('More');
  await pressControl(/^Reports/);
  await pressControl(/^HSN-wise sales/);
  await pressControl('Export CSV');

  const { sharedFiles } = phone.services.fileExchange;
  await waitFor(() => expect(sharedFiles.map((file) => file.name)).toEqual(['HSN-wise-sales-Jan-2027.csv']));
  expect(new TextDecoder().decode(sharedFiles[0].bytes).trim().split('\r\n')).toEqual([
    'HSN,Example item,Rate %,Qty,Unit,Taxable ₹,CGST ₹,SGST ₹,IGST ₹,GST ₹,Total ₹',
    '0902,Assam Tea,5,3,pcs,300,7.5,7.5,0,15,315',
    '3401,Bath Soap,5,1,pc,100,2.5,2.5,0,5,105',
    '3401,Hand Wash,18,2,pcs,200,18,18,0,36,236',
  ]);
});

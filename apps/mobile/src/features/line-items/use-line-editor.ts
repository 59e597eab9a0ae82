import { isBulkLine, setLineQuantity, setLineUnit, setSaleLineUnit, type DraftLine, type Product } from '@pos/domain';
import { useState } from 'react';
import { useKeypadFields } from '../../ui';
import type { DiscountType } from './discount-type-control';
import type { TaxTerms } from './tax-fields';

/** Holds what the user has entered for `initialLine`, and returns the result as `editedLine`. */
export function useLineEditor(initialLine: DraftLine, product: Product | undefined, hasOwnTerms: boolean) {
  // Stays in the unit in which its price was entered, so that switching the unit back and forth rounds nothing.
  const [pricedLine, setPricedLine] = useState(initialLine);
  const [isBulk, setIsBulk] = useState(isBulkLine(initialLine));
  const [discountType, setDiscountType] = useState<DiscountType>(initialLine.discountPaise > 0 ? 'amount' : 'percent');
  const convertLine = hasOwnTerms ? setLineUnit : setSaleLineUnit;
  const line = product ? convertLine(pricedLine, product, isBulk) : pricedLine;
  const keypad = useKeypadFields(
    {
      quantity: { kind: 'quantity', initialValue: line.quantityMilli },
      price: { kind: 'price', initialValue: line.unitPricePaise },
      percent: { kind: 'percent', initialValue: line.discountBasisPoints },
      amount: { kind: 'amount', initialValue: line.discountPaise },
    },
    line.unitPricePaise === 0 ? 'price' : 'quantity',
  );

  const quantityMilli = keypad.getValue('quantity');
  const unitPricePaise = keypad.getValue('price');
  const keepsAmount = quantityMilli === line.quantityMilli && unitPricePaise === line.unitPricePaise;
  const editedLine: DraftLine = {
    ...(keepsAmount ? line : setLineQuantity(line, quantityMilli)),
    unitPricePaise,
    discountBasisPoints: discountType === 'percent' ? keypad.getValue('percent') : 0,
    discountPaise: discountType === 'amount' ? keypad.getValue('amount') : 0,
  };

  function selectDiscountType(type: DiscountType) {
    setDiscountType(type);
    keypad.selectField(type);
  }

  function selectUnit(selectsBulk: boolean) {
    if (unitPricePaise !== line.unitPricePaise) setPricedLine(editedLine);
    keypad.setValue('price', undefined);
    setIsBulk(selectsBulk);
  }

  function changeTax(taxFields: Partial<TaxTerms>) {
    setPricedLine({ ...pricedLine, ...taxFields });
  }

  return { editedLine, keypad, discountType, selectDiscountType, selectUnit, changeTax };
}

import {
  calculateNote,
  getLineRemainders,
  type BusinessDocument,
  type LineRemainder,
  type NoteRequest,
  type ReturnReason,
} from '@pos/domain';
import { useState } from 'react';

/** Holds the reason and the line values of a note against `bill`, and returns the note that they give. */
export function useNoteRequest(
  bill: BusinessDocument,
  earlierNotes: BusinessDocument[],
  productsById: NoteRequest['productsById'],
) {
  const [reason, setReason] = useState<ReturnReason>('returned');
  const [quantities, setQuantities] = useState<Record<string, number>>({});
  const [amounts, setAmounts] = useState<Record<string, number>>({});
  const isAmount = reason === 'priceAdjustment';
  const [enteredValues, setValues] = isAmount ? [amounts, setAmounts] : [quantities, setQuantities];
  const remainders = getLineRemainders(bill, earlierNotes);

  const getMaxValue = (remainder: LineRemainder) => (isAmount ? remainder.totalPaise : remainder.quantityMilli);
  const mapLines = (getValue: (remainder: LineRemainder) => number) =>
    Object.fromEntries(remainders.map((remainder) => [remainder.line.id, getValue(remainder)]));
  // A note that is saved meanwhile, here or on another phone, lowers what remains.
  const valuesByLineId = mapLines((remainder) =>
    Math.min(enteredValues[remainder.line.id] ?? 0, Math.max(0, getMaxValue(remainder))),
  );

  return {
    reason,
    setReason,
    isAmount,
    remainders,
    valuesByLineId,
    note: calculateNote(bill, earlierNotes, { reason, valuesByLineId, productsById }),
    setValue: (lineId: string, value: number) => setValues({ ...enteredValues, [lineId]: value }),
    selectEverything: () => setValues(mapLines(getMaxValue)),
  };
}

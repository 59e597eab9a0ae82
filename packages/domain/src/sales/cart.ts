import { z } from 'zod';
import { MILLI_PER_UNIT, multiplyAndDivide } from '../numbers/index.ts';
import { billDiscountSchema, draftLineSchema, type DraftLine } from '../records/index.ts';
import type { Unit } from '../units.ts';
import { idSchema, positiveQuantitySchema } from '../validation/index.ts';
import { sumLineTotals } from './draft-totals.ts';

export const cartSchema = z.object({
  /** Becomes the invoice's id, so that a repeated checkout saves one sale. */
  id: idSchema,
  customerId: idSchema.nullable(),
  lines: z.array(draftLineSchema.extend({ quantityMilli: positiveQuantitySchema })),
  billDiscount: billDiscountSchema.nullable(),
});

export type Cart = z.infer<typeof cartSchema>;

export function createEmptyCart(id: string): Cart {
  return { id, customerId: null, lines: [], billDiscount: null };
}

function canMergeLines(existingLine: DraftLine, addedLine: DraftLine): boolean {
  const isSameItem =
    addedLine.productId !== null &&
    existingLine.productId === addedLine.productId &&
    existingLine.unit === addedLine.unit;
  const areSoldByQuantity = existingLine.amountPaise === null && addedLine.amountPaise === null;
  const hasCompatiblePrice =
    addedLine.unitPricePaise === addedLine.listPricePaise || addedLine.unitPricePaise === existingLine.unitPricePaise;
  return isSameItem && areSoldByQuantity && hasCompatiblePrice;
}

/** Appends `addedLine`, or adds its quantity to a line of the same product, which keeps its price and discount. */
export function addLine(lines: readonly DraftLine[], addedLine: DraftLine): DraftLine[] {
  const existingLine = lines.find((line) => canMergeLines(line, addedLine));
  if (!existingLine) return [...lines, addedLine];
  return replaceLine(lines, setLineQuantity(existingLine, existingLine.quantityMilli + addedLine.quantityMilli));
}

export function setLineQuantity(line: DraftLine, quantityMilli: number): DraftLine {
  return { ...line, quantityMilli, amountPaise: null };
}

/** Replaces the line that has the id of `updatedLine`, or removes it when its quantity is not positive. */
export function replaceLine(lines: readonly DraftLine[], updatedLine: DraftLine): DraftLine[] {
  if (updatedLine.quantityMilli <= 0) return removeLine(lines, updatedLine.id);
  return lines.map((line) => (line.id === updatedLine.id ? updatedLine : line));
}

const LOOSE_STEPS_MILLI: Partial<Record<Unit, number>> = {
  kilogram: 250,
  litre: 250,
  metre: 250,
  gram: 50_000,
  millilitre: 50_000,
};

/** Returns how much one press of a stepper changes the line's quantity. */
export function getQuantityStep(line: DraftLine): number {
  return (line.isLoose ? LOOSE_STEPS_MILLI[line.unit] : undefined) ?? MILLI_PER_UNIT;
}

export function stepLineQuantity(lines: readonly DraftLine[], lineId: string, direction: -1 | 1): DraftLine[] {
  const line = lines.find(({ id }) => id === lineId);
  if (!line) return [...lines];
  const quantityMilli = line.quantityMilli + direction * getQuantityStep(line);
  // A rupee discount that stayed whole could make the remaining goods free.
  const discountPaise = Math.min(
    line.discountPaise,
    multiplyAndDivide([line.discountPaise, quantityMilli], line.quantityMilli),
  );
  return replaceLine(lines, { ...setLineQuantity(line, quantityMilli), discountPaise });
}

/** A rupee discount was agreed on the bill as it stood, so it is removed when the bill becomes smaller. */
export function setCartLines(cart: Cart, lines: DraftLine[]): Cart {
  const isSmaller = sumLineTotals(lines, true) < sumLineTotals(cart.lines, true);
  const losesDiscount = lines.length === 0 || (isSmaller && cart.billDiscount?.type === 'amount');
  return { ...cart, lines, billDiscount: losesDiscount ? null : cart.billDiscount };
}

export function removeLine(lines: readonly DraftLine[], lineId: string): DraftLine[] {
  return lines.filter((line) => line.id !== lineId);
}

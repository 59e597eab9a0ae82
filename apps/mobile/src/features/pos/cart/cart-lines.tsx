import { findLineProduct, removeLine, replaceLine, type DraftLine } from '@pos/domain';
import { Fragment, useState } from 'react';
import { Divider } from '../../../ui';
import { LineEditorSheet } from '../../line-items';
import { CartLine } from './cart-line';
import { useCart } from './cart-provider';
import { useCartActions } from './use-cart-actions';

/** The rows of the cart in the order of `lines`, and the sheet that edits one. */
export function CartLines({ lines }: { lines: DraftLine[] }) {
  const productsById = useCart((state) => state.productsById);
  const { changeLines } = useCartActions();
  const [editedLine, setEditedLine] = useState<DraftLine | null>(null);

  function finishEditing(change: (currentLines: DraftLine[]) => DraftLine[]) {
    setEditedLine(null);
    changeLines(change);
  }

  return (
    <>
      {lines.map((line) => (
        <Fragment key={line.id}>
          <CartLine line={line} product={findLineProduct(line, productsById)} onEdit={() => setEditedLine(line)} />
          <Divider />
        </Fragment>
      ))}
      {editedLine && (
        <LineEditorSheet
          line={editedLine}
          product={findLineProduct(editedLine, productsById)}
          onSave={(line) => finishEditing((currentLines) => replaceLine(currentLines, line))}
          onRemove={() => finishEditing((currentLines) => removeLine(currentLines, editedLine.id))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

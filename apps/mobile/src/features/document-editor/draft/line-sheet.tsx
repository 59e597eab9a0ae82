import { isSaleType, removeLine, replaceLine, type DraftLine, type Product } from '@pos/domain';
import { LineEditorSheet } from '../../line-items';
import { LastPrice } from './last-price';
import type { DraftEditor } from './use-draft';

export interface EditedItem {
  line: DraftLine;
  product?: Product;
}

/** Adds `line` to the draft, or edits it when the draft has it. */
export function LineSheet({
  editor,
  line,
  product,
  onClose,
}: EditedItem & { editor: DraftEditor; onClose: () => void }) {
  const {
    draft,
    resolved: { party, pricing },
    changeLines,
  } = editor;
  const isNew = !draft.lines.some(({ id }) => id === line.id);
  // A sale takes its rates from the catalogue, which has none for freight or a custom item.
  const hasOwnTerms = !isSaleType(draft.type) || (line.productId === null && pricing.registration === 'regular');

  function finishEditing(change: (lines: DraftLine[]) => DraftLine[]) {
    onClose();
    changeLines(change);
  }

  return (
    <LineEditorSheet
      line={line}
      product={product}
      hasOwnTerms={hasOwnTerms}
      onSave={(editedLine) =>
        finishEditing((lines) => (isNew ? [...lines, editedLine] : replaceLine(lines, editedLine)))
      }
      onRemove={isNew ? undefined : () => finishEditing((lines) => removeLine(lines, line.id))}
      onClose={onClose}
    >
      {party && product && <LastPrice party={party} productId={product.id} />}
    </LineEditorSheet>
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Divider } from '../primitives/layout';
import { ListCell } from './list-cell';

function RowDivider() {
  return <Divider inset="lg" />;
}

/** A virtualized list with dividers between its rows. */
export function RowList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowDivider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

import {
  addLine,
  createFreightLine,
  createProductLine,
  createPurchaseLine,
  findLineProduct,
  isSaleType,
  type BillDiscount,
  type StockedProduct,
} from '@pos/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceContext } from '../../../data';
import { Button, Column, Divider, Icon, Row, SPACING, Touchable } from '../../../ui';
import { LinesHeader, LineSummary } from '../../documents';
import { BillDiscountSheet, CustomItemSheet, LineThumbnail } from '../../line-items';
import { ScanButton } from '../../scanning';
import { LineSheet, type EditedItem } from './line-sheet';
import { ProductPickerSheet } from './product-picker-sheet';
import type { DraftEditor } from './use-draft';

function DraftLineRow({ line, product, onEdit }: EditedItem & { onEdit: (item: EditedItem) => void }) {
  return (
    <Touchable feedback="fade" onPress={() => onEdit({ line, product })}>
      <Row gap="md" paddingX="lg" paddingY="md">
        <LineThumbnail line={line} product={product} size={44} />
        <LineSummary line={line} trailing={<Icon icon={Pencil} size={16} color="onSurfaceVariant" />} />
      </Row>
      <Divider inset="lg" />
    </Touchable>
  );
}

export function DraftLines({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'lineItems']);
  const { generateId } = useDeviceContext();
  const [openSheet, setOpenSheet] = useState<'products' | 'customItem' | 'discount' | null>(null);
  const [editedItem, setEditedItem] = useState<EditedItem | null>(null);
  const { draft, resolved, changeDraft, changeLines } = editor;
  const { lines, pricing } = resolved;
  const closeSheet = () => setOpenSheet(null);

  function createLine(product: StockedProduct) {
    return isSaleType(draft.type)
      ? createProductLine(generateId(), product, pricing)
      : createPurchaseLine(generateId(), product, pricing.registration);
  }

  function selectProduct(product: StockedProduct) {
    closeSheet();
    setEditedItem({ line: createLine(product), product });
  }

  function editFreight() {
    const line =
      lines.find(({ kind }) => kind === 'freight') ??
      createFreightLine(generateId(), t('freight'), lines, pricing.registration);
    setEditedItem({ line });
  }

  function addCustomItem(line: EditedItem['line']) {
    closeSheet();
    changeLines((currentLines) => [...currentLines, line]);
  }

  function saveBillDiscount(billDiscount: BillDiscount | null) {
    closeSheet();
    changeDraft({ billDiscount, roundOffPaise: null });
  }

  return (
    <Column style={{ marginHorizontal: -SPACING.lg }}>
      {lines.length > 0 && <LinesHeader lines={lines} />}
      {lines.map((line) => (
        <DraftLineRow
          key={line.id}
          line={line}
          product={findLineProduct(line, resolved.productsById)}
          onEdit={setEditedItem}
        />
      ))}
      <Row gap="sm" paddingX="lg" style={{ paddingTop: SPACING.sm }}>
        <Button
          flex={1}
          variant="tonal"
          isCompact
          icon={Plus}
          label={t('addItem')}
          onPress={() => setOpenSheet('products')}
        />
        <ScanButton
          isCompact
          onProduct={(product) => changeLines((currentLines) => addLine(currentLines, createLine(product)))}
        />
      </Row>
      {lines.length > 0 && (
        <Row justify="space-between" paddingX="md" style={{ flexWrap: 'wrap' }}>
          <Button
            variant="text"
            icon={BadgePercent}
            label={t('lineItems:billDiscount')}
            onPress={() => setOpenSheet('discount')}
          />
          <Button variant="text" icon={Truck} label={t('freight')} onPress={editFreight} />
        </Row>
      )}
      {openSheet === 'products' && (
        <ProductPickerSheet
          onSelect={selectProduct}
          onCustomItem={() => setOpenSheet('customItem')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customItem' && <CustomItemSheet onSave={addCustomItem} onClose={closeSheet} />}
      {openSheet === 'discount' && (
        <BillDiscountSheet
          draft={{ ...draft, lines }}
          isIntraState={resolved.isIntraState}
          onSave={saveBillDiscount}
          onClose={closeSheet}
        />
      )}
      {editedItem && <LineSheet editor={editor} {...editedItem} onClose={() => setEditedItem(null)} />}
    </Column>
  );
}

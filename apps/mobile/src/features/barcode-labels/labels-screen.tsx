import { LABEL_PAPER_SETTING } from '@pos/database';
import { router } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSetting, useSetting } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  Button,
  EmptyState,
  QueryScreen,
  RowCard,
  Screen,
  ScrollContent,
  SegmentedControl,
  SkeletonList,
} from '../../ui';
import { GatedRow, PermissionGate } from '../lock';
import { AlignmentRow } from './alignment-row';
import { LabelActions } from './label-actions';
import { LabelItemRow } from './label-item-row';
import { LabelPreview } from './label-preview';
import { LabelProductsSheet } from './label-products-sheet';
import { StartPositionRow } from './start-position-row';
import { useLabelSelection } from './use-label-selection';

const PAPERS = [65, 24, 'roll'] as const;

function LabelsForm({ productId }: { productId?: string }) {
  const { t } = useTranslation('barcodeLabels');
  const { query, productIds, items, setCopyCount } = useLabelSelection(productId);
  const paper = useSetting(LABEL_PAPER_SETTING);
  const savePaper = useSaveSetting(LABEL_PAPER_SETTING);
  const [startIndex, setStartIndex] = useState(0);
  const productsSheet = useDisclosure();
  const previewLabel = items.find((item) => item.label)?.label;
  const addButtonProps = { icon: Plus, label: t('addProducts'), onPress: productsSheet.open };

  function changePaper(newPaper: (typeof PAPERS)[number]) {
    savePaper(newPaper);
    setStartIndex(0);
  }

  const form = (
    <ScrollContent>
      {previewLabel && <LabelPreview label={previewLabel} />}
      <RowCard>
        {items.map((item) => (
          <LabelItemRow
            key={item.product.id}
            item={item}
            onChangeCount={(copyCount) => setCopyCount(item.product.id, copyCount)}
          />
        ))}
        <Button variant="text" {...addButtonProps} />
      </RowCard>
      <SegmentedControl
        label={t('paper')}
        options={PAPERS.map((value) => ({
          value,
          label: value === 'roll' ? t('roll') : t('sheet', { labelCount: value }),
        }))}
        value={paper}
        onChange={changePaper}
      />
      {paper !== 'roll' && (
        <RowCard>
          <StartPositionRow labelsPerSheet={paper} startIndex={startIndex} onChange={setStartIndex} />
          <AlignmentRow />
        </RowCard>
      )}
    </ScrollContent>
  );
  const isEmpty = items.length === 0;
  const footer = isEmpty ? (
    <ActionBar>
      <Button flex={1} {...addButtonProps} />
    </ActionBar>
  ) : (
    <LabelActions items={items} startIndex={startIndex} />
  );

  return (
    <QueryScreen title={t('title')} query={query} skeleton={<SkeletonList />}>
      {() => (
        <Screen header={<AppBar title={t('title')} />} footer={footer}>
          {isEmpty ? <EmptyState icon={Barcode} title={t('empty.title')} message={t('empty.message')} /> : form}
          {productsSheet.isOpen && (
            <LabelProductsSheet
              selectedIds={productIds}
              onToggle={(id, isSelected) => setCopyCount(id, isSelected ? 1 : 0)}
              onClose={productsSheet.close}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

export function LabelsRow() {
  const { t } = useTranslation('barcodeLabels');
  return (
    <GatedRow
      permission="manageProducts"
      icon={Barcode}
      title={t('title')}
      onPress={() => router.navigate('/labels')}
    />
  );
}

export function LabelsScreen({ productId }: { productId?: string }) {
  const { t } = useTranslation('barcodeLabels');
  return (
    <PermissionGate permission="manageProducts" screenTitle={t('title')}>
      <LabelsForm productId={productId} />
    </PermissionGate>
  );
}

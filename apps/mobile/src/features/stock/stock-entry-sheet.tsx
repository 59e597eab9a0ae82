import { adjustStock } from '@pos/database';
import { formatItemName, formatStock, getUnitLabel, type StockedProduct, type Unit } from '@pos/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  BottomSheet,
  Button,
  Chip,
  FormTextField,
  Row,
  SegmentedControl,
  useFormField,
  useSnackbar,
  useZodForm,
  ValueRow,
} from '../../ui';
import { ProductThumbnail } from '../products';
import { createStockEntrySchema, ENTRY_MODES, getReasons, type EntryMode } from './stock-entry-form';

export function StockEntrySheet({ product, onClose }: { product: StockedProduct; onClose: () => void }) {
  const { t } = useTranslation('stock');
  const language = useLanguage();
  const { showSuccess } = useSnackbar();
  const schema = createStockEntrySchema(product);
  const [defaultReason] = getReasons('add', product);
  const { control, handleSubmit } = useZodForm(schema, {
    mode: 'add',
    bulkQuantityMilli: '',
    quantityMilli: '',
    reason: defaultReason,
    note: '',
  });
  const mode = useFormField({ control, name: 'mode' });
  const reason = useFormField({ control, name: 'reason' });
  const stockDeltaMilli = schema.safeParse(useWatch({ control })).data?.stockDeltaMilli ?? 0;
  const formatStockAfter = (deltaMilli: number) =>
    formatStock((product.stockMilli ?? 0) + deltaMilli, product, language);
  const getQuantityLabel = (unit: Unit) => t('entry.quantity', { unitLabel: getUnitLabel(unit, language, 0) });
  const save = useCommand(adjustStock, {
    isErrorInline: true,
    onSuccess(adjustment) {
      showSuccess(t('entry.saved', { name: product.name, stockText: formatStockAfter(adjustment.stockDeltaMilli) }));
      onClose();
    },
  });
  const submitForm = handleSubmit(save.run);

  function selectMode(newMode: EntryMode) {
    save.clearError();
    mode.onChange(newMode);
    reason.onChange(getReasons(newMode, product)[0]);
  }

  const footer = (
    <>
      <ValueRow
        isEmphasized
        label={t('entry.newStock')}
        valueText={formatStockAfter(stockDeltaMilli)}
        valueColor={(product.stockMilli ?? 0) + stockDeltaMilli < 0 ? 'error' : undefined}
      />
      <Button label={t('entry.save')} isLoading={save.isPending} onPress={submitForm} />
    </>
  );
  return (
    <BottomSheet
      title={formatItemName(product, language)}
      subtitle={product.stockMilli === null ? t('notCounted') : t('entry.current', { stockText: formatStockAfter(0) })}
      leading={<ProductThumbnail product={product} size={56} />}
      hasUnsavedChanges={useFormState({ control }).isDirty}
      onClose={onClose}
      error={save.error}
      footer={footer}
    >
      <SegmentedControl
        label={t('entry.mode')}
        options={ENTRY_MODES.map((value) => ({ value, label: t(`entry.modes.${value}`) }))}
        value={mode.value}
        onChange={selectMode}
      />
      <Row gap="sm" align="flex-start">
        {product.bulkUnit && (
          <FormTextField
            flex={1}
            control={control}
            name="bulkQuantityMilli"
            onValueChange={save.clearError}
            label={getQuantityLabel(product.bulkUnit.unit)}
            kind="decimal"
            autoFocus
          />
        )}
        <FormTextField
          flex={1}
          control={control}
          name="quantityMilli"
          onValueChange={save.clearError}
          label={getQuantityLabel(product.unit)}
          kind="decimal"
          autoFocus={!product.bulkUnit}
        />
      </Row>
      <Row role="group" aria-label={t('entry.reason')} gap="sm" style={{ flexWrap: 'wrap', rowGap: 0 }}>
        {getReasons(mode.value, product).map((value) => (
          <Chip
            key={value}
            label={t(`kinds.${value}`)}
            isSelected={value === reason.value}
            onPress={() => reason.onChange(value)}
          />
        ))}
      </Row>
      <FormTextField control={control} name="note" label={t('entry.note')} onSubmit={submitForm} />
    </BottomSheet>
  );
}

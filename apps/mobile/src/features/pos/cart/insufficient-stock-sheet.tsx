import { adjustStock, setNegativeStockAllowed } from '@pos/database';
import { DomainError, getUnitLabel, type DetailsOfCode } from '@pos/domain';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { useCommand, usePermission } from '../../../data';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useLanguage } from '../../../i18n/use-language';
import { AmountField, BottomSheet, Button, IconTile, Keypad, Row, useKeypadFields } from '../../../ui';

interface InsufficientStockSheetProps {
  details: DetailsOfCode<'insufficientStock'>;
  onFixed: () => void;
  onClose: () => void;
}

export function InsufficientStockSheet({ details, onFixed, onClose }: InsufficientStockSheetProps) {
  const { t } = useTranslation('pos');
  const getErrorMessage = useErrorMessage();
  const isOwner = usePermission('administerShop');
  const keypad = useKeypadFields(
    { quantity: { kind: 'quantity', initialValue: details.requiredMilli - details.stockMilli } },
    'quantity',
  );
  const addStock = useCommand(adjustStock, { onSuccess: onFixed });
  const allowNegativeStock = useCommand(setNegativeStockAllowed, { onSuccess: onFixed });
  const stockDeltaMilli = keypad.getValue('quantity');

  const footer = (
    <>
      {isOwner && (
        <Button
          variant="tonal"
          label={t('blocked.allowNegativeStock')}
          isLoading={allowNegativeStock.isPending}
          onPress={() => allowNegativeStock.run(true)}
        />
      )}
      <Button
        label={t('blocked.addStock')}
        isDisabled={stockDeltaMilli === 0}
        isLoading={addStock.isPending}
        onPress={() => addStock.run({ productId: details.productId, stockDeltaMilli, reason: 'received', note: '' })}
      />
    </>
  );
  return (
    <BottomSheet
      title={t('blocked.stockTitle')}
      subtitle={getErrorMessage(new DomainError(details))}
      leading={<IconTile icon={PackageX} tone="warning" size={56} />}
      onClose={onClose}
      footer={footer}
    >
      <Row>
        <AmountField
          label={`${t('blocked.quantityToAdd')} (${getUnitLabel(details.unit, useLanguage(), 0)})`}
          {...keypad.getFieldProps('quantity')}
        />
      </Row>
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}

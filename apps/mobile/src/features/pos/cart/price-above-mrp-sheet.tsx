import { updateMrp } from '@pos/database';
import { DomainError, type DetailsOfCode } from '@pos/domain';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { AmountField, BottomSheet, Button, IconTile, Keypad, Row, useKeypadFields } from '../../../ui';

interface PriceAboveMrpSheetProps {
  details: DetailsOfCode<'priceAboveMrp'>;
  onFixed: () => void;
  onClose: () => void;
}

export function PriceAboveMrpSheet({ details, onFixed, onClose }: PriceAboveMrpSheetProps) {
  const { t } = useTranslation(['pos', 'products']);
  const getErrorMessage = useErrorMessage();
  const keypad = useKeypadFields({ mrp: { kind: 'price', initialValue: details.pricePaise } }, 'mrp');
  const save = useCommand(updateMrp, { onSuccess: onFixed });
  const mrpPaise = keypad.getValue('mrp');
  return (
    <BottomSheet
      title={t('blocked.mrpTitle')}
      subtitle={getErrorMessage(new DomainError(details))}
      leading={<IconTile icon={Tag} tone="warning" size={56} />}
      onClose={onClose}
      footer={
        <Button
          label={t('products:updateMrp')}
          isDisabled={mrpPaise < details.pricePaise}
          isLoading={save.isPending}
          onPress={() => save.run({ productId: details.productId, mrpPaise })}
        />
      }
    >
      <Row>
        <AmountField label={t('blocked.newMrp')} {...keypad.getFieldProps('mrp')} />
      </Row>
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}

import { formatRupees, type BillDiscount } from '@pos/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { navigateBack } from '../../../lib/navigate-back';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Avatar, Button, Column, IconTile, ListRow, Row, Text } from '../../../ui';
import { BillDiscountSheet, TotalsSummary } from '../../line-items';
import { CartLines } from './cart-lines';
import { useCart } from './cart-provider';
import { CustomerPicker } from './customer-picker';
import { useCartActions } from './use-cart-actions';

function CustomerRow() {
  const { t } = useTranslation(['common', 'pos']);
  const customer = useCart((state) => state.customer);
  const picker = useDisclosure();
  return (
    <>
      <ListRow
        leading={customer ? <Avatar name={customer.name} /> : <IconTile icon={User} />}
        title={customer?.name ?? t('walkInCustomer')}
        subtitle={
          customer && customer.balancePaise > 0 && `${t('pos:payment.owesNow')} ${formatRupees(customer.balancePaise)}`
        }
        trailing={
          <Text variant="label" color="primary">
            {t('change')}
          </Text>
        }
        onPress={picker.open}
      />
      {picker.isOpen && <CustomerPicker onClose={picker.close} />}
    </>
  );
}

export function CartContents() {
  const { t } = useTranslation(['pos', 'lineItems']);
  const { cart, shop, totals, isIntraState } = useCart((state) => state);
  const { changeCart } = useCartActions();
  const discountSheet = useDisclosure();

  function saveBillDiscount(billDiscount: BillDiscount | null) {
    discountSheet.close();
    changeCart((currentCart) => ({ ...currentCart, billDiscount }));
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <CustomerRow />
      <CartLines lines={cart.lines} />
      <Row background="surface" justify="space-between" paddingX="md" style={{ flexWrap: 'wrap' }}>
        <Button variant="text" icon={BadgePercent} label={t('lineItems:billDiscount')} onPress={discountSheet.open} />
        <Button variant="text" icon={Plus} label={t('cart.addItem')} onPress={navigateBack} />
      </Row>
      <Column flex={1} />
      <TotalsSummary lines={cart.lines} totals={totals} shopStateCode={shop.stateCode} />

      {discountSheet.isOpen && (
        <BillDiscountSheet
          draft={cart}
          isIntraState={isIntraState}
          onSave={saveBillDiscount}
          onClose={discountSheet.close}
        />
      )}
    </ScrollView>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { Icon, Row, SPACING, Text } from '../../ui';

/** The heading of the list below the camera. */
export function ScanStatus({ hasScanned }: { hasScanned: boolean }) {
  const { t } = useTranslation('scanning');
  const color = hasScanned ? 'success' : 'onSurfaceVariant';
  return (
    <Row gap="sm" paddingX="lg" style={{ paddingTop: SPACING.lg }}>
      <Icon icon={hasScanned ? CircleCheck : ScanBarcode} size={18} color={color} />
      <Text variant="label" color={color}>
        {t(hasScanned ? 'justAdded' : 'nothingScanned')}
      </Text>
    </Row>
  );
}

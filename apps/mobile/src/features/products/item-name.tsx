import { formatPackSize, type PackSize } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui';

/** The name of a product or a line, followed by its size in a muted colour. */
export function ItemName({ item }: { item: { name: string; packSize: PackSize | null; isLoose: boolean } }) {
  const { t } = useTranslation('products');
  const language = useLanguage();
  const sizeText = item.isLoose ? t('loose') : item.packSize && formatPackSize(item.packSize, language);
  return (
    <Text variant="bodyStrong">
      {item.name}
      {sizeText !== null && (
        <Text variant="bodyStrong" weight="400" color="onSurfaceVariant">{` ${sizeText.replace(' ', '\u00A0')}`}</Text>
      )}
    </Text>
  );
}

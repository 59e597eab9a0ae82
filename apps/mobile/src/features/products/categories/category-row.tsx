import { moveCategoryUp, type CountedCategory } from '@pos/database';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { Column, IconButton, IconTile, ListRow, Row, SPACING } from '../../../ui';

interface CategoryRowProps {
  category: CountedCategory;
  isFirst: boolean;
  onPress: () => void;
}

export function CategoryRow({ category: { id, name, productCount }, isFirst, onPress }: CategoryRowProps) {
  const { t } = useTranslation('products');
  const move = useCommand(moveCategoryUp);
  return (
    <Row style={{ paddingRight: SPACING.xs }}>
      <Column flex={1}>
        <ListRow
          leading={<IconTile icon={Tag} />}
          title={name}
          subtitle={t('productCount', { count: productCount })}
          onPress={onPress}
        />
      </Column>
      {!isFirst && (
        <IconButton
          icon={ArrowUp}
          size={20}
          color="primary"
          label={t('category.moveUp', { name })}
          onPress={() => move.run(id)}
        />
      )}
    </Row>
  );
}

import { listCountedCategories, type CountedCategory } from '@pos/database';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDatabaseQuery } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, AppBar, Button, Divider, EmptyState, QueryContent, Screen } from '../../../ui';
import { PermissionGate } from '../../lock';
import { CategoryNameSheet } from './category-name-sheet';
import { CategoryRow } from './category-row';
import { EditCategorySheet } from './edit-category-sheet';

export function CategoriesScreen() {
  const { t } = useTranslation('products');
  const query = useDatabaseQuery(['products', 'countedCategories'], listCountedCategories);
  const createSheet = useDisclosure();
  const [editedCategory, setEditedCategory] = useState<CountedCategory | null>(null);
  const title = t('category.title');
  const footer = (
    <ActionBar>
      <Button flex={1} icon={Plus} label={t('category.create')} onPress={createSheet.open} />
    </ActionBar>
  );
  return (
    <PermissionGate permission="manageProducts" screenTitle={title}>
      <Screen header={<AppBar title={title} subtitle={t('category.orderHint')} />} footer={footer}>
        <QueryContent query={query}>
          {(categories) =>
            categories.length === 0 ? (
              <EmptyState icon={Tags} title={t('category.emptyTitle')} message={t('category.emptyMessage')} />
            ) : (
              <FlatList
                ItemSeparatorComponent={() => <Divider inset="lg" />}
                data={categories}
                keyExtractor={(category) => category.id}
                renderItem={({ item, index }) => (
                  <CategoryRow category={item} isFirst={index === 0} onPress={() => setEditedCategory(item)} />
                )}
              />
            )
          }
        </QueryContent>
        {createSheet.isOpen && <CategoryNameSheet onClose={createSheet.close} />}
        {editedCategory && <EditCategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />}
      </Screen>
    </PermissionGate>
  );
}

import { createCategory } from '@pos/database';
import { screen } from '@testing-library/react-native';
import { expectText, fillFields, openShop, pressControl } from '../../../../test';

const listRowLabels = () => screen.queryAllByText(/^(Dairy|Snacks|Milk)$/).map((text) => text.props.children);

beforeEach(() =>
  openShop(
    async (shop) => {
      await createCategory(shop, { name: 'Dairy' });
      await createCategory(shop, { name: 'Snacks' });
    },
    { url: '/product/categories' },
  ),
);

test('a category moves up', async () => {
  await pressControl('Move Snacks up');
  expect(listRowLabels()).toEqual(['Snacks', 'Dairy']);
});

test('a renamed category keeps its position', async () => {
  await pressControl(/^Dairy/);
  await fillFields({ 'Category name': 'Milk' });
  await pressControl('Save');
  expect(listRowLabels()).toEqual(['Milk', 'Snacks']);
});

test('a category is deleted after a confirmation', async () => {
  await pressControl(/^Dairy/);
  await pressControl('Delete');
  await expectText('Delete Dairy?');
  await pressControl('Delete');
  expect(listRowLabels()).toEqual(['Snacks']);
});

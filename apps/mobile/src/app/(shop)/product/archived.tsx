export { ArchivedProductsScreen as default } from '../../../features/products';

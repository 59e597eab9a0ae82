export { RecoveredProductScreen as default } from '../../../features/products';

export { CartScreen as default } from '../../../features/pos';

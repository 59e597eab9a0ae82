export { ShopProfileScreen as default } from '../../../features/shop';

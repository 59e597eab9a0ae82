export { JoinShopScreen as default } from '../../features/sync';

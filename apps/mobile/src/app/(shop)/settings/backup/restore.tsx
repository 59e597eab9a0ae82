export { ShopRestoreScreen as default } from '../../../../features/restore';

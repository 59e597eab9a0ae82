export { ShopRestoreScreen as default } from '../../../../features/backup';

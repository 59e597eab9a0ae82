export { StockSettingsScreen as default } from '../../../features/stock';

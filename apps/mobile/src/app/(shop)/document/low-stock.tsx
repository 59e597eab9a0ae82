export { LowStockOrderScreen as default } from '../../../features/document-editor';

export { ProductImportScreen as default } from '../../../features/importing';

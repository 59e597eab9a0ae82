export { GstRatesScreen as default } from '../../../features/products';

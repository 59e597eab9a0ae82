export { ScanScreen as default } from '../../features/pos';

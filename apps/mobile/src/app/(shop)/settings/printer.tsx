export { PrinterSetupScreen as default } from '../../../features/printing';

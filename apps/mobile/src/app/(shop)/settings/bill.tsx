export { BillSettingsScreen as default } from '../../../features/receipt';

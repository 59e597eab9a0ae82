export { FiledMonthsScreen as default } from '../../../features/documents';

export { MatchingBillsScreen as default } from '../../../features/reports';

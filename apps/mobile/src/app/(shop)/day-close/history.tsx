export { CloseHistoryScreen as default } from '../../../features/day-close';

export { ActivityLogScreen as default } from '../../../features/activity-log';

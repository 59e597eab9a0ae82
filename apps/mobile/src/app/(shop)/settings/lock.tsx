export { LockSettingsScreen as default } from '../../../features/lock';

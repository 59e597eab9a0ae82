export { RestoreScreen as default } from '../../features/restore';

export { DevicesScreen as default } from '../../../../features/sync';

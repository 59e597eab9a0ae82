export { WebApiScreen as default } from '../../../../features/sync';

export { RejectedRecordsScreen as default } from '../../../../features/sync';

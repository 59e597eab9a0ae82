export { PartyImportScreen as default } from '../../../features/importing';

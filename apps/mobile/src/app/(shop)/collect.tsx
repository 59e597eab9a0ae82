export { CollectScreen as default } from '../../features/parties';

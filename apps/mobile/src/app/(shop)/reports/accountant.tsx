export { AccountantScreen as default } from '../../../features/gst-returns';

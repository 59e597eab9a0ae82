export { GstReturnsScreen as default } from '../../../features/gst-returns';

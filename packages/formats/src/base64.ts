export { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';

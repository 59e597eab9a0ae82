export * from './compose-sheet';
export { MissingPhoneBanner } from './message-notice';
export { openMessage, type MessageChannel, type OutgoingMessage } from './open-message';
export { loadDocumentPage, loadLetterhead } from './pdf-files';
export * from './send-message-sheet';
export * from './share-statement';
export * from './use-bill-language';
export * from './use-pdf-actions';

export * from './create-messages.ts';
export * from './whatsapp-link.ts';

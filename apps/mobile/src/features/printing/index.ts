export * from './failures/print-prompts';
export { PrintQueueProvider } from './queue/print-queue-provider';
export * from './queue/use-print';
export * from './setup/printer-row';
export * from './setup/printer-setup-screen';

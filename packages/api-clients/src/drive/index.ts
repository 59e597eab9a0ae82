export * from './drive-client.ts';
export type { GoogleAuthorizer } from './drive-session.ts';

export * from './backend/backend-client.ts';
export * from './drive/index.ts';
export * from './web-api/web-api-client.ts';

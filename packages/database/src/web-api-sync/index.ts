export * from './configure-web-api.ts';
export * from './rejected-records.ts';
export * from './run-web-api-cycle.ts';
export { API_KEY_SECRET_KEY, WEB_API_SETTING } from './settings.ts';

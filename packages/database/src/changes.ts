import type { RecordType } from '@pos/domain';

/** A topic names a group of queries. Every commit publishes the topics whose results it may have changed. */
export const CHANGE_TOPICS = [
  'shop',
  'staff',
  'products',
  'parties',
  'documents',
  'expenses',
  'events',
  'reports',
  'settings',
  'suspendedCarts',
  'drafts',
  'backups',
  'sync',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export const TOPICS_BY_RECORD_TYPE: Record<RecordType, ChangeTopic[]> = {
  shop: ['shop', 'documents', 'reports', 'sync'],
  staff: ['staff', 'sync'],
  credential: ['staff', 'sync'],
  category: ['products', 'sync'],
  product: ['products', 'reports', 'sync'],
  party: ['parties', 'documents', 'reports', 'sync'],
  document: ['documents', 'products', 'parties', 'events', 'reports', 'sync'],
  payment: ['documents', 'parties', 'events', 'reports', 'sync'],
  stockAdjustment: ['products', 'events', 'reports', 'sync'],
  expense: ['expenses', 'reports', 'sync'],
  cancellation: ['documents', 'products', 'parties', 'expenses', 'events', 'reports', 'sync'],
  event: ['events', 'parties', 'reports', 'sync'],
};

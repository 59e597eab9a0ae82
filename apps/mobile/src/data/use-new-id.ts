import { useState } from 'react';
import { useDeviceContext } from './connection';

/** Returns one id for the life of a form, so that a retried save cannot create a second record. */
export function useNewId(): string {
  const [id] = useState(useDeviceContext().generateId);
  return id;
}

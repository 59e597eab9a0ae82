import type { RestoreInput } from '@pos/database';
import type { Language } from '@pos/domain';
import { createContext } from 'react';
import type { ColorScheme } from '../../ui';

/** It carries the appearance, because the settings cannot be read while the database is closed. */
export interface RestoreRequest extends Pick<RestoreInput, 'backup' | 'staffId'> {
  theme: ColorScheme;
  language: Language;
}

/** Closes the database, and with it every screen, and runs the restore. */
export const StartRestoreContext = createContext<((request: RestoreRequest) => void) | null>(null);

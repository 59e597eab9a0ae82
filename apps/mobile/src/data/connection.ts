import {
  createBackupRunner,
  deleteLeftoverFiles,
  openDatabase,
  openShopDriver,
  type BackupRunner,
  type DeviceContext,
} from '@pos/database';
import { createIdGenerator } from '@pos/domain';
import { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useRequiredContext } from '../lib/use-required-context';
import type { Services } from '../services';
import { createSessionStore, type SessionStore } from './session-store';

/** What a command can ask for: the open database and every service. */
export type AppContext = DeviceContext & Services;

/** An open database, with the state that lives exactly as long as it. */
export interface Connection {
  deviceContext: AppContext;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  backupRunner: BackupRunner;
  close(): Promise<void>;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With gcTime 0, a screen never opens on a result from before the last change.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function openConnection(services: Services): Promise<Connection> {
  const { fileStore, clock, cryptography } = services;
  const database = await openDatabase(await openShopDriver(services), cryptography);
  await deleteLeftoverFiles(fileStore).catch(console.warn);
  const backupRunner = createBackupRunner({ ...services, database });
  const queryClient = createQueryClient();

  async function refetchTopic(topic: string) {
    // Invalidation alone would let a first fetch finish with the rows that it read before the commit.
    await queryClient.cancelQueries({ queryKey: [topic] });
    await queryClient.invalidateQueries({ queryKey: [topic] });
  }
  const unsubscribe = database.subscribeToChanges((topics) => topics.forEach((topic) => void refetchTopic(topic)));

  return {
    deviceContext: { ...services, database, generateId: createIdGenerator(clock, cryptography.getRandomBytes) },
    queryClient,
    sessionStore: createSessionStore(),
    backupRunner,
    async close() {
      unsubscribe();
      queryClient.clear();
      await backupRunner.stopJobs();
      await database.close();
    },
  };
}

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

export function useDeviceContext(): AppContext {
  return useConnection().deviceContext;
}

import { restoreBackup } from '@pos/database';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ConnectionContext, openConnection, ShopStateProvider, type Connection } from '../data';
import { RestoreStatusScreen, StartRestoreContext, type RestoreRequest, type RestoreStatus } from '../features/restore';
import { useServices } from '../services';
import { AppearanceProvider } from './appearance-provider';
import { DatabaseFailureScreen } from './database-failure-screen';

type OpenResult = { connection: Connection } | { error: unknown };

// RxDB allows one open database per process, so a new connection waits until the previous one has closed.
let previousClose: Promise<unknown> = Promise.resolve();

export function waitUntilDatabaseClosed(): Promise<unknown> {
  return previousClose;
}

/** Opens the database, and shows a failure with a retry. Nothing here erases or recreates the file. */
function ConnectionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    const opening = previousClose.then(() => openConnection(services));
    opening.then(
      (connection) => setResult({ connection }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      previousClose = Promise.allSettled([opening.then((connection) => connection.close())]);
    };
  }, [services, attemptCount]);

  function reopenDatabase() {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }

  const renderError = (error: unknown) => (
    <AppearanceProvider>
      <DatabaseFailureScreen error={error} onRetry={reopenDatabase} />
    </AppearanceProvider>
  );

  if (!result) return null;
  if ('error' in result) return renderError(result.error);
  return (
    <ConnectionContext value={result.connection}>
      <QueryClientProvider client={result.connection.queryClient}>
        <ShopStateProvider renderError={renderError}>{children}</ShopStateProvider>
      </QueryClientProvider>
    </ConnectionContext>
  );
}

/** Runs the restore once the database has closed. The next connection waits for it in turn. */
function RestoreTask({ request, onFinish }: { request: RestoreRequest; onFinish: () => void }) {
  const services = useServices();
  const [status, setStatus] = useState<RestoreStatus>({ phase: 'running', step: 'savingCurrentData' });

  useEffect(() => {
    previousClose = previousClose
      .then(() =>
        restoreBackup(services, {
          ...request,
          syncServices: services,
          onStep: (step) => setStatus({ phase: 'running', step }),
        }),
      )
      .then(
        () => setStatus({ phase: 'done' }),
        (error: unknown) => setStatus({ phase: 'failed', error }),
      );
  }, [services, request]);

  return (
    <AppearanceProvider theme={request.theme} language={request.language}>
      <RestoreStatusScreen backup={request.backup} status={status} onContinue={onFinish} />
    </AppearanceProvider>
  );
}

/** Gives `children` an open database, and unmounts them while a restore replaces it. */
export function DatabaseProvider({ children }: { children: ReactNode }) {
  const [restoreRequest, setRestoreRequest] = useState<RestoreRequest | null>(null);
  if (restoreRequest) return <RestoreTask request={restoreRequest} onFinish={() => setRestoreRequest(null)} />;
  return (
    <StartRestoreContext value={setRestoreRequest}>
      <ConnectionProvider>{children}</ConnectionProvider>
    </StartRestoreContext>
  );
}

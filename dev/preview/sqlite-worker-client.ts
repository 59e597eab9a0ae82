import type { SqlDriver } from '@pos/database';
import type { ByteStorage } from '../fakes/files/fake-file-store';

let worker: Worker | undefined;

/** Calls a method of public/sqlite-worker.mjs. */
function callWorker<Result>(method: string, ...parameters: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    worker ??= new Worker('/sqlite-worker.mjs', { type: 'module' });
    worker.onerror = () => reject(new Error('/sqlite-worker.mjs failed to load; `npm run dev` copies its imports'));
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<{ result: Result; error?: string }>) => {
      port1.close();
      if (data.error === undefined) resolve(data.result);
      else reject(new Error(data.error));
    };
    worker.postMessage({ method, parameters }, [port2]);
  });
}

/** expo-sqlite's web build has no FTS5, so the preview uses sqlite-wasm on the browser's private file system. */
export async function openWasmSqlDriver(path: string): Promise<SqlDriver> {
  const connectionId = await callWorker<number>('open', path);
  return {
    executeQuery: (sql, parameters) => callWorker('execute', connectionId, sql, parameters),
    close: () => callWorker('close', connectionId),
  };
}

/** The files of sqlite-wasm, whose own paths start with a slash. */
export const sqliteStorage: ByteStorage = {
  listPaths: async () => (await callWorker<string[]>('listFiles')).map((path) => path.slice(1)),
  findBytes: (path) => callWorker('readFile', `/${path}`),
  setBytes: (path, bytes) => callWorker(bytes ? 'writeFile' : 'deleteFile', `/${path}`, bytes),
};

import initializeSqlite from './sqlite/index.mjs';

const poolPromise = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 }));
const connections = [];

const METHODS = {
  open: (pool, path) => connections.push(new pool.OpfsSAHPoolDb(path)) - 1,
  execute: (pool, connectionId, sql, parameters) =>
    connections[connectionId].selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close: (pool, connectionId) => connections[connectionId].close(),
  listFiles: (pool) => pool.getFileNames(),
  readFile: (pool, path) => (pool.getFileNames().includes(path) ? pool.exportFile(path) : undefined),
  writeFile: (pool, path, bytes) => pool.importDb(path, bytes),
  deleteFile: (pool, path) => pool.unlink(path),
};

self.onmessage = async ({ data: { method, parameters }, ports: [port] }) => {
  try {
    port.postMessage({ result: await METHODS[method](await poolPromise, ...parameters) });
  } catch (error) {
    port.postMessage({ error: String(error) });
  }
};

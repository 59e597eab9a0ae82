import initializeSqlite from './sqlite/index.mjs';

const poolPromise = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 }));
const connections = [];

const METHODS = {
  open: (pool, path) => connections.push(new pool.OpfsSAHPoolDb(path)) - 1,
  execute: (pool, connectionId, sql, parameters) =>
    connections[connectionId].selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close: (pool, connectionId) => connections[connectionId].close(),
  deleteAllFiles: (pool) => pool.wipeFiles(),
};

self.onmessage = async ({ data: { method, parameters }, ports: [port] }) => {
  try {
    port.postMessage({ result: await METHODS[method](await poolPromise, ...parameters) });
  } catch (error) {
    port.postMessage({ error: String(error) });
  }
};

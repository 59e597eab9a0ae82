import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a phone in a child process. `call` runs one of the actions of phone-actions.ts there. */
export function startSimulatedPhone(options: { baseUrl: string; seed?: number; clockSkewSeconds?: number }) {
  const child = fork(import.meta.filename, [JSON.stringify(options)], { serialization: 'advanced', execArgv: [] });
  const exited = once(child, 'exit').then(([exitCode]) => [
    { error: { message: `The phone exited with code ${exitCode}` } },
  ]);
  return {
    async call(action: string, ...parameters: unknown[]) {
      child.send({ action, parameters });
      const [{ result, error }] = await Promise.race([once(child, 'message'), exited]);
      if (error) throw Object.assign(new Error(), error);
      return result;
    },
    stop: () => child.kill(),
  };
}

if (import.meta.main) {
  const actions = import('./phone-actions.ts').then(({ createPhoneActions }) =>
    createPhoneActions(JSON.parse(process.argv[2])),
  );
  process.on('message', async ({ action, parameters }) => {
    try {
      process.send({ result: await (await actions)[action](...parameters) });
    } catch ({ message, code, stack }) {
      process.send({ error: { message, code, stack } });
    }
  });
}

import { fork } from 'node:child_process';
import { once } from 'node:events';

type Actions = Record<string, (...parameters: never[]) => unknown>;

interface Request {
  action: string;
  parameters: never[];
}

interface Reply {
  result?: unknown;
  error?: object;
}

/**
 * Runs `createActions(options)` of the module `moduleUrl` in a child process, because RxDB opens one database in
 * each process. Calls must not overlap.
 */
export function startChildActor<ChildActions extends Actions>(
  moduleUrl: string,
  options: object,
  nodeArguments: string[] = [],
) {
  const child = fork(import.meta.filename, [moduleUrl, JSON.stringify(options)], {
    serialization: 'advanced',
    execArgv: nodeArguments,
  });
  const exited = once(child, 'exit').then((): Reply[] => [
    { error: { code: 'childExited', message: `${moduleUrl} exited` } },
  ]);
  return {
    async call<Name extends keyof ChildActions>(
      action: Name,
      ...parameters: Parameters<ChildActions[Name]>
    ): Promise<Awaited<ReturnType<ChildActions[Name]>>> {
      // A send to a child that has exited is reported through `exited`.
      child.send({ action, parameters }, () => {});
      const [{ result, error }] = (await Promise.race([once(child, 'message'), exited])) as [Reply];
      if (error) throw Object.assign(new Error(), error);
      return result as Awaited<ReturnType<ChildActions[Name]>>;
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export type ChildActor<ChildActions extends Actions> = ReturnType<typeof startChildActor<ChildActions>>;

async function loadActions(): Promise<Actions> {
  const [, , moduleUrl = '', options = ''] = process.argv;
  const { createActions } = (await import(moduleUrl)) as { createActions: (options: unknown) => Promise<Actions> };
  return createActions(JSON.parse(options));
}

async function handleRequest(actions: Promise<Actions>, { action, parameters }: Request): Promise<Reply> {
  try {
    const performAction = (await actions)[action];
    if (!performAction) throw new Error(`Unknown action ${action}`);
    return { result: await performAction(...parameters) };
  } catch (error) {
    const { message, stack, code } = error as NodeJS.ErrnoException;
    return { error: { message, stack, code } };
  }
}

if (import.meta.main) {
  process.on('disconnect', () => process.exit());
  const actions = loadActions();
  process.on(
    'message',
    (request: Request) => void handleRequest(actions, request).then((reply) => process.send?.(reply)),
  );
}

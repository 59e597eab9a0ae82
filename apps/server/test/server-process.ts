import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the real server on a free loopback port. Tests run from the repository's root. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['apps/server/src/commands/start-server.ts'], {
    env: { PORT: '0', ...settings },
  });
  const closed = once(child, 'close');
  let output = '';
  const appendOutput = (chunk: Buffer) => (output += chunk);
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);

  let url: string | undefined;
  while (!url) {
    const hasExited = await Promise.race([once(child.stdout, 'data').then(() => false), closed]);
    if (hasExited) throw new Error(`The server exited: ${output}`);
    url = /listening at (http[^"]+)/.exec(output)?.[1];
  }

  return {
    url,
    getOutput: () => output,
    /** Returns the exit code. */
    async stop() {
      child.kill('SIGTERM');
      return (await closed)[0];
    },
  };
}

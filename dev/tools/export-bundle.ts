import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

/** Exports the production Hermes bundle, and returns its path and the paths of its sources. */
export function exportBundle(platform: 'android' | 'ios') {
  const outputDirectory = join(APP_DIRECTORY, 'dist', platform);
  execFileSync('npx', ['expo', 'export', '--source-maps', '--platform', platform, '--output-dir', outputDirectory], {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [bundlePath] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  if (!bundlePath) throw new Error(`expo export wrote no Hermes bundle for ${platform}`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return { bundlePath, sources };
}

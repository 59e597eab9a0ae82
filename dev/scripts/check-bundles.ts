// Exports the production Hermes bundles, and fails when one contains development or test code.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\./;
const appDirectory = join(import.meta.dirname, '../../apps/mobile');

execFileSync('npx', ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])], {
  cwd: appDirectory,
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(join(appDirectory, 'dist/_expo/static/js', platform, '*.hbc'));
  if (!bundlePath) throw new Error(`expo export wrote no Hermes bundle for ${platform}`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!ownSources.some((source) => source.endsWith('app-root.tsx')))
    throw new Error(`${bundlePath}.map does not list the app's sources`);
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode, without development code`,
  );
}

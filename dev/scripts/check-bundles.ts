// Exports the production Hermes bundles, and fails when one contains development or test code.
import { statSync } from 'node:fs';
import { exportBundle } from '../tools/export-bundle.ts';

const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\./;

for (const platform of ['android', 'ios'] as const) {
  const { bundlePath, sources } = exportBundle(platform);
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!ownSources.some((source) => source.endsWith('app-root.tsx')))
    throw new Error(`${bundlePath}.map does not list the app's sources`);
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode, without development code`,
  );
}

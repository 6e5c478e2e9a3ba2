import { join } from 'node:path';
import { buildSync } from 'esbuild';

/** Bundles `test/faults/children/${name}.ts`, so that each child process starts quickly. Returns the bundle's path. */
export function bundleChildScript(name) {
  const outfile = join('build', 'faults', `${name}.cjs`);
  buildSync({
    entryPoints: [join('test', 'faults', 'children', `${name}.ts`)],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['@signalapp/sqlcipher', 'sharp'],
    logLevel: 'error',
  });
  return outfile;
}

/**
 * Builds each folder of `pages/` into `build/assets/pages/`. A page is an `index.html` and a
 * `main.ts`, any `*.worker.ts`, and a `files.json` that names what to copy beside them.
 */
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT = 'build/assets/pages';

function buildPage(page: string) {
  const source = `pages/${page}`;
  const entries = readdirSync(source).filter(
    (name) => name === 'main.ts' || name.endsWith('.worker.ts'),
  );
  buildSync({
    entryPoints: entries.map((name) => `${source}/${name}`),
    outdir: `${OUTPUT}/${page}`,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome110', 'safari16.4', 'firefox115'],
    logLevel: 'error',
  });

  const list = `${source}/files.json`;
  const files = existsSync(list)
    ? (JSON.parse(readFileSync(list, 'utf8')) as Record<string, string>)
    : {};
  for (const [name, from] of Object.entries({ 'index.html': `${source}/index.html`, ...files })) {
    cpSync(from, `${OUTPUT}/${page}/${name}`, { recursive: true });
  }
}

export function buildPages(): void {
  rmSync(OUTPUT, { recursive: true, force: true });
  for (const name of readdirSync('pages'))
    if (existsSync(`pages/${name}/index.html`)) buildPage(name);
}

if (require.main === module) buildPages();

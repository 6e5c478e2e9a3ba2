/**
 * Builds each folder of `pages/` into `build/assets/pages/`. A page is an `index.html` and a
 * `main.ts`, any `*.worker.ts`, and a `files.json` that names what to copy beside them.
 *
 * A page whose content policy names `SCRIPT_HASH` becomes one self-contained file: `main.js` and
 * `main.css` move into it, and their hashes take the place of `SCRIPT_HASH` and `STYLE_HASH`.
 */
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { buildNotices } from './build-notices';

const OUTPUT = 'build/assets/pages';

const INLINED = [
  { file: 'main.js', tag: 'script', link: /<script( type="module") src="main.js"><\/script>/ },
  { file: 'main.css', tag: 'style', link: /<link() rel="stylesheet" href="main.css" \/>/ },
];

function makeSelfContained(folder: string) {
  let html = readFileSync(`${folder}/index.html`, 'utf8');
  if (!html.includes('SCRIPT_HASH')) return;
  for (const { file, tag, link } of INLINED.filter((part) => part.link.test(html))) {
    const code = readFileSync(`${folder}/${file}`, 'utf8');
    const hash = createHash('sha256').update(code).digest('base64');
    html = html
      .replace(`${tag.toUpperCase()}_HASH`, `'sha256-${hash}'`)
      .replace(link, (_link, attributes: string) => `<${tag}${attributes}>${code}</${tag}>`);
    rmSync(`${folder}/${file}`);
  }
  writeFileSync(`${folder}/index.html`, html);
}

function bundleEntry(entry: string, outdir: string) {
  buildSync({
    entryPoints: [entry],
    outdir,
    bundle: true,
    minify: true,
    // Only a classic worker can call `importScripts`.
    format: entry.endsWith('.worker.ts') ? 'iife' : 'esm',
    target: ['chrome110', 'safari16.4', 'firefox115'],
    // tentap probes for this module inside a try, to learn whether it runs in the app or in a page.
    external: ['expo-constants'],
    logLevel: 'error',
  });
}

function buildPage(pageName: string) {
  const sourceDirectory = `pages/${pageName}`;
  const outputDirectory = `${OUTPUT}/${pageName}`;
  for (const name of readdirSync(sourceDirectory))
    if (name === 'main.ts' || name.endsWith('.worker.ts'))
      bundleEntry(`${sourceDirectory}/${name}`, outputDirectory);

  const manifestPath = `${sourceDirectory}/files.json`;
  const extraFiles = existsSync(manifestPath)
    ? (JSON.parse(readFileSync(manifestPath, 'utf8')) as Record<string, string>)
    : {};
  const staticFiles = { 'index.html': `${sourceDirectory}/index.html`, ...extraFiles };
  for (const [name, sourcePath] of Object.entries(staticFiles))
    cpSync(sourcePath, `${outputDirectory}/${name}`, { recursive: true });
  makeSelfContained(outputDirectory);
}

export function buildPages(): void {
  rmSync(OUTPUT, { recursive: true, force: true });
  for (const name of readdirSync('pages'))
    if (existsSync(`pages/${name}/index.html`)) buildPage(name);
  buildNotices();
}

if (require.main === module) buildPages();

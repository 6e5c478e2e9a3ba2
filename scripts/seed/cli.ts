/** `npm run seed -- FOLDER [--heavy]` */
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { HEAVY_SIZE, SEED_PIN, seedDataDirectory, SMALL_SIZE } from '.';

async function main() {
  const { values, positionals } = parseArgs({
    options: { heavy: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error('Usage: npm run seed -- FOLDER [--heavy]');

  // npm runs scripts in the project root. INIT_CWD is the caller's working directory.
  const dataDirectory = resolve(process.env.INIT_CWD ?? '', path);
  await seedDataDirectory(dataDirectory, { size: values.heavy ? HEAVY_SIZE : SMALL_SIZE });
  console.log(`PIN: ${SEED_PIN}\nOpen it with: PREVIEW_DATA="${dataDirectory}" npm run dev`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});

/** Gathers drizzle-kit's SQL files into one JSON array, since a phone cannot read them from disk. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FOLDER = 'src/storage/migrations';

const migrations = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) =>
    readFileSync(`${FOLDER}/${name}`, 'utf8').replaceAll('--> statement-breakpoint', ''),
  );

writeFileSync(`${FOLDER}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);

/**
 * `npm run recover -- BACKUP FOLDER` extracts every file and record of a backup as plaintext.
 * It implements docs/formats.md with Node's built-in modules only, so a copy can be kept with a backup.
 */
import { createDecipheriv, createHash, hkdfSync, pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { createInterface } from 'node:readline';

type Entry = {
  kind: string;
  id: string;
  size: number;
  key: string;
  header: string;
  offset: number;
};
type RowPage = { table: string; columns: string[]; encodings: string[]; rows: unknown[][] };
type Row = Record<string, unknown>;

const HEADER_BYTES = 65;
const DESCRIPTOR_BYTES = 284;
const CHUNK_BYTES = 1024 * 1024;
const SEAL_OVERHEAD = 28;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Reports an error from `step` and continues, so that the intact parts of a backup are extracted. */
function tryStep(description: string, step: () => void) {
  try {
    step();
  } catch (error) {
    console.error(`${description}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

// npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));
if (paths.length !== 2) exitWithError('Usage: npm run recover -- BACKUP FOLDER');
const [backupPath, outputDirectory] = paths as [string, string];
if (!fs.statSync(backupPath, { throwIfNoEntry: false })?.isFile())
  exitWithError(`There is no file at ${backupPath}`);
const backupFile = fs.openSync(backupPath, 'r');

function readBytes(offset: number, length: number): Buffer {
  const buffer = Buffer.alloc(length);
  return buffer.subarray(0, fs.readSync(backupFile, buffer, 0, length, offset));
}

function decryptRange(key: Buffer, offset: number, length: number, associatedData: Buffer[]) {
  const sealed = readBytes(offset, length);
  if (sealed.length < length) throw new Error('the backup is incomplete');
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
  decipher.setAAD(Buffer.concat(associatedData)).setAuthTag(sealed.subarray(-16));
  try {
    return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
  } catch {
    throw new Error(`the backup is damaged at offset ${offset}`);
  }
}

const encodeUint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function* decryptEntry(entry: Entry | undefined): Generator<Buffer> {
  if (!entry) throw new Error('its content is not in the backup');
  const key = Buffer.from(entry.key, 'hex');
  const streamHeader = Buffer.from(entry.header, 'hex');
  for (let index = 0; index === 0 || index * CHUNK_BYTES < entry.size; index++) {
    const remainingBytes = entry.size - index * CHUNK_BYTES;
    const lastFlag = Buffer.of(remainingBytes <= CHUNK_BYTES ? 1 : 0);
    const offset = entry.offset + index * (CHUNK_BYTES + SEAL_OVERHEAD);
    const length = Math.min(remainingBytes, CHUNK_BYTES) + SEAL_OVERHEAD;
    yield decryptRange(key, offset, length, [streamHeader, encodeUint32(index), lastFlag]);
  }
}

function readHeader(): Buffer {
  const header = readBytes(0, HEADER_BYTES);
  if (header.toString('latin1', 0, 4) !== 'PTKB') exitWithError('This file is not a backup.');
  if (header.length < HEADER_BYTES) exitWithError('The backup is incomplete.');
  if (header.readUInt8(4) > 1) exitWithError('This backup is newer than this script.');
  const checksum = createHash('sha256').update(header.subarray(0, 57)).digest().subarray(0, 8);
  const iterations = header.readUInt32BE(5);
  if (!checksum.equals(header.subarray(57)) || iterations < 1 || iterations > 10_000_000)
    exitWithError('The start of the backup is damaged.');
  return header;
}

async function readPassphrase(): Promise<string> {
  process.stderr.write('Passphrase (not shown): ');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const line = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  if (line.done) exitWithError('No passphrase was given.');
  return line.value.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim();
}

function readEntries(header: Buffer, passphrase: string): Entry[] {
  const salt = header.subarray(9, 25);
  const secret = pbkdf2Sync(passphrase, salt, header.readUInt32BE(5), 32, 'sha256');
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, '', `private-toolkit/1/${purpose}`, 32));
  if (!deriveKey('backup-check').equals(header.subarray(25, 57)))
    exitWithError('Cannot decrypt. Check the passphrase and try again.');

  const key = deriveKey('backup-descriptors');
  const entries: Entry[] = [];
  tryStep('Not everything can be recovered', () => {
    let offset = HEADER_BYTES;
    for (;;) {
      const associatedData = [header, encodeUint32(entries.length)];
      const json = decryptRange(key, offset, DESCRIPTOR_BYTES, associatedData).toString();
      const entry = { ...(JSON.parse(json) as Entry), offset: offset + DESCRIPTOR_BYTES };
      if (entry.kind === 'end') return;
      entries.push(entry);
      const chunkCount = Math.max(1, Math.ceil(entry.size / CHUNK_BYTES));
      offset = entry.offset + entry.size + chunkCount * SEAL_OVERHEAD;
    }
  });
  return entries;
}

function readTables(entries: Entry[]): Map<string, Row[]> {
  const tables = new Map<string, Row[]>();
  for (const entry of entries.filter(({ kind }) => kind === 'rows')) {
    tryStep('A page of records', () => {
      const page = JSON.parse(Buffer.concat([...decryptEntry(entry)]).toString()) as RowPage;
      const decodeField = (cell: unknown, index: number) => [
        page.columns[index],
        page.encodings[index] === 'json' ? JSON.parse(String(cell)) : cell,
      ];
      const rows = page.rows.map((cells) => Object.fromEntries(cells.map(decodeField)));
      tables.set(page.table, (tables.get(page.table) ?? []).concat(rows));
    });
  }
  return tables;
}

const entries = readEntries(readHeader(), await readPassphrase());
const tables = readTables(entries);
const getRows = (table: string) => tables.get(table) ?? [];
const indexById = <Item extends Row>(items: Item[]) =>
  new Map<unknown, Item>(items.map((item) => [item.id, item]));
const blobs = indexById(entries.filter(({ kind }) => kind === 'blob'));
const folders = indexById(getRows('folders'));
const notes = indexById(getRows('notes'));
const extractedBlobIds = new Set<unknown>();
let fileCount = 0;

/** Makes `name` one path segment that is valid on Linux, macOS and Windows. */
function sanitizeName(name: unknown): string {
  const sanitized = String(name)
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]|^\.|[. ]$/gu, '_')
    .replace(/^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))|^$/i, '_');
  const truncate = (text: string, bytes: number) => Buffer.from(text).toString('utf8', 0, bytes);
  return truncate(parse(sanitized).name, 210) + truncate(parse(sanitized).ext, 24);
}

function createDirectory(segments: unknown[]): string {
  const directory = join(outputDirectory, ...segments.map(sanitizeName));
  fs.mkdirSync(directory, { recursive: true, mode: 0o700 });
  return directory;
}

/** Writes `content`, which is made of `blobIds`. It overwrites no file, and leaves no partial one. */
function writeFile(
  segments: unknown[],
  content: Iterable<Buffer | string>,
  blobIds: unknown[] = [],
) {
  tryStep(segments.map(sanitizeName).join('/'), () => {
    const directory = createDirectory(segments.slice(0, -1));
    const { name, ext } = parse(sanitizeName(segments.at(-1)));
    let path = join(directory, name + ext);
    for (let copy = 2; fs.existsSync(path); copy++)
      path = join(directory, `${name} (${copy})${ext}`);
    try {
      for (const bytes of content) fs.appendFileSync(path, bytes, { mode: 0o600 });
    } catch (error) {
      fs.rmSync(path, { force: true });
      throw error;
    }
    for (const id of blobIds) extractedBlobIds.add(id);
    fileCount++;
  });
}

const writeBlob = (segments: unknown[], id: unknown) =>
  writeFile(segments, decryptEntry(blobs.get(id)), [id]);

function getItemPath(item: Row): unknown[] {
  const segments = [item.name];
  let folder = folders.get(item.folder_id);
  // The length check guards against a cycle.
  while (folder && segments.length <= folders.size) {
    segments.unshift(folder.name);
    folder = folders.get(folder.parent_id);
  }
  return [item.trashed_at === null ? 'vault' : 'trash', ...segments];
}

const getNotePath = (id: unknown, extension: string) => [
  'notes',
  `${notes.get(id)?.title || 'Note'}${extension}`,
];

const toPlainText = (nodes: unknown = []): string =>
  (nodes as Row[])
    .map((node) => node.text ?? toPlainText(node.content).replace(/\n?$/, '\n'))
    .join('');

/** Mono 16-bit PCM. */
function* encodeWav(clip: Row, parts: Row[]) {
  const [size, rate] = [Number(clip.size), Number(clip.sample_rate)];
  const formatChunk = ['fmt ', 16, 0x0001_0001, rate, 2 * rate, 0x0010_0002];
  for (const field of ['RIFF', 36 + size, 'WAVE', ...formatChunk, 'data', size])
    yield typeof field === 'string' ? field : encodeUint32(field).reverse();
  for (const part of parts) yield* decryptEntry(blobs.get(part.blob_id));
}

for (const [table, rows] of tables)
  writeFile(['records', `${table}.json`], [JSON.stringify(rows, null, 2)]);

// Deepest first, so that a file never takes the name of a directory that is still to be created.
const vaultFiles = getRows('vault_items').map((item) => ({ item, path: getItemPath(item) }));
vaultFiles.sort((a, b) => b.path.length - a.path.length);
for (const { item, path } of vaultFiles) writeBlob(path, item.blob_id);

for (const note of notes.values())
  writeFile(getNotePath(note.id, '.txt'), [toPlainText(note.body)]);

for (const clip of getRows('voice_clips')) {
  const parts = getRows('voice_clip_parts').filter((part) => part.clip_id === clip.id);
  parts.sort((a, b) => Number(a.start) - Number(b.start));
  const blobIds = parts.map((part) => part.blob_id);
  writeFile(getNotePath(clip.note_id, '.wav'), encodeWav(clip, parts), blobIds);
}

for (const id of blobs.keys()) if (!extractedBlobIds.has(id)) writeBlob(['blobs', id], id);
console.log(`Wrote ${fileCount} files to ${outputDirectory}. They are not encrypted.`);

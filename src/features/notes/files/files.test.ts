import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createTextNote,
  exportNotes,
  importNotes,
  listNoteIds,
  listNotes,
  listPendingImports,
} from '..';
import { pickedFolder } from '../../../../dev/stand-ins/node/picks';
import {
  ALL,
  picked,
  PIN,
  quietJob,
  tempFolder,
  unlockedPhone,
} from '../../../../test/support/phone';
import { plainText } from '../plain-text';
import { parseNoteFile } from './conversion';

function importFiles(session, contentsByName) {
  const files = Object.entries(contentsByName).map(([name, content]) => picked(name, content));
  return importNotes(session, files, quietJob());
}

async function exportAllNotes(space, format) {
  const outputDirectory = tempFolder();
  await exportNotes(
    space,
    await listNoteIds(space),
    pickedFolder(outputDirectory),
    format,
    quietJob(),
  );
  const readEntry = (name) => [name, readFileSync(join(outputDirectory, name), 'utf8')];
  return Object.fromEntries(readdirSync(outputDirectory).map(readEntry));
}

const listTitles = async (space) => (await listNotes(space, ALL)).map((note) => note.title).sort();

describe('parseNoteFile', () => {
  test.each([
    ['the file name', '2027-01-14.md', '# Meeting', '2027-01-14'],
    [
      'YAML front matter',
      'post.md',
      '---\ntitle: "Reading: a list"\n---\nBooks',
      'Reading: a list',
    ],
    ['TOML front matter', 'post.md', "+++\ntitle = 'Reading'\n+++", 'Reading'],
    ['a heading that the file name was derived from', 'Why_ (2).MD', '# Why?', 'Why?'],
  ])('takes the title from %s', (_source, fileName, text, expectedTitle) => {
    expect(parseNoteFile(fileName, text).title).toBe(expectedTitle);
  });

  test('removes a heading that repeats the title', () => {
    expect(plainText(parseNoteFile('Plan.md', '# Plan\n\nText').body)).toBe('Text');
  });

  test('does not parse Markdown in a text file', () => {
    expect(plainText(parseNoteFile('Plan.txt', '# **Plan**').body)).toBe('# **Plan**');
  });
});

describe('importNotes', () => {
  test.each([
    ['UTF-8', 'Café \ufffd'],
    ['UTF-8 with a BOM and CRLF', '\ufeffCafé \ufffd\r\n'],
    ['UTF-16LE', Buffer.from('\ufeffCafé \ufffd', 'utf16le')],
    ['UTF-16BE', Buffer.from('\ufeffCafé \ufffd', 'utf16le').swap16()],
  ])('decodes %s', async (_encoding, content) => {
    const { session, space } = await unlockedPhone();
    await importFiles(session, { 'a.md': content });
    expect(await listNotes(space, ALL)).toMatchObject([{ preview: 'Café \ufffd' }]);
  });

  test.each([
    ['invalidEncoding', Buffer.from('Café', 'latin1')],
    ['binaryFile', Buffer.from([137, 80, 78, 71, 0, 0])],
    ['fileTooLarge', 'a'.repeat(5_000_001)],
    ['tooManyLines', 'a\n'.repeat(50_000)],
    ['tooManyTokens', '*a* '.repeat(200_001)],
  ])('reports %s and imports the other files', async (code, content) => {
    const { session, space } = await unlockedPhone();
    const result = await importFiles(session, { 'invalid.md': content, 'valid.md': '' });
    expect(result).toMatchObject({
      importedCount: 1,
      failures: [{ name: 'invalid.md', error: { code } }],
    });
    expect(await listPendingImports(space)).toEqual([]);
  });

  test('imports more files than fit in one batch', async () => {
    const { session, space } = await unlockedPhone();
    const files = range(250).map((index) => picked(`${index}.md`, 'text'));
    await importNotes(session, files, quietJob());
    expect(await listNoteIds(space, 'text')).toHaveLength(250);
  });
});

describe('an import that a lock interrupts', () => {
  /** Locks while the second of three files is opened, and returns the next session. */
  async function interruptImport() {
    const { phone, session } = await unlockedPhone();
    const files = ['a.md', 'b.md', 'c.md'].map((name) => picked(name, 'text'));
    const openFile = files[1].open;
    let lockPromise;
    files[1].open = () => {
      lockPromise = session.close();
      return openFile();
    };
    await session.jobs.run(null, (job) => importNotes(session, files, job));
    await lockPromise;

    const nextSession = await phone.unlock(PIN);
    onTestFinished(() => nextSession.close());
    return nextSession;
  }

  test('commits the files that were read, and lists the rest as pending', async () => {
    const { space } = await interruptImport();
    expect(await listTitles(space)).toEqual(['a', 'b']);
    expect(await listPendingImports(space)).toEqual(['c.md']);
  });

  test('has no pending files after a retry', async () => {
    const session = await interruptImport();
    await importFiles(session, { 'c.md': 'text' });
    expect(await listPendingImports(session.space)).toEqual([]);
  });
});

describe('exportNotes', () => {
  test('writes the title into a text file only if the file name cannot represent it', async () => {
    const { space } = await unlockedPhone();
    for (const title of ['Who/what?', 'Plain'])
      await createTextNote(space, { title, text: ' *a*' });
    expect(await exportAllNotes(space, 'txt')).toEqual({
      'Plain.txt': ' *a*',
      'Who_what_.txt': 'Who/what?\n\n *a*',
    });
  });

  test('writes Markdown files that import with their original titles', async () => {
    const titles = ['Plain', 'Who/what?', 'Who/what?'];
    const source = await unlockedPhone();
    for (const title of titles) await createTextNote(source.space, { title, text: 'text' });
    const target = await unlockedPhone();
    await importFiles(target.session, await exportAllNotes(source.space, 'md'));
    expect(await listTitles(target.space)).toEqual(titles);
  });

  test('reports a note that cannot be written and exports the others', async () => {
    const { space } = await unlockedPhone();
    const ids = [];
    for (const title of ['First', 'Second'])
      ids.push(await createTextNote(space, { title, text: '' }));
    const outputDirectory = pickedFolder(tempFolder());
    vi.spyOn(outputDirectory, 'create').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await exportNotes(space, ids, outputDirectory, 'md', quietJob())).toMatchObject({
      exportedCount: 1,
      failures: [{ name: 'First' }],
    });
  });
});

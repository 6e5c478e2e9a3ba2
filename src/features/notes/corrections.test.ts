import { expect, test } from 'vitest';
import { correctNote, searchNotes } from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';
import { parseMarkdown } from './markdown/parse';
import { serializeMarkdown } from './markdown/serialize';
import { findNote, insertNotes } from './notes';
import { plainText } from './plain-text';

async function createMarkdownNote(markdown) {
  const { space } = await unlockedPhone();
  const note = { id: space.newId(), title: '', body: parseMarkdown(markdown) };
  await space.write((tx) => insertNotes(tx, [note], 0));
  return { space, id: note.id, text: plainText(note.body) };
}

const buildCorrections = (text, replacements) =>
  Object.entries(replacements).map(([original, replacement]) => {
    const start = text.indexOf(original);
    return { start, end: start + original.length, replacement };
  });

test('correctNote preserves formatting', async () => {
  const { space, id, text } = await createMarkdownNote(
    '# Teh plan\n\n![m](m.png) She **go** to *[the](/a) the* shop\n\n- [x] an `egg`',
  );
  const replacements = {
    Teh: 'The',
    go: 'goes',
    'the the': 'the',
    shop: 'shop.',
    'an egg': 'An egg',
  };
  await correctNote(space, id, text, buildCorrections(text, replacements));
  expect(serializeMarkdown((await findNote(space.db, id)).body)).toBe(
    '# The plan\n\n![m](m.png) She **goes** to [*the*](/a) shop.\n\n- [x] An `egg`\n',
  );
});

test('correctNote updates the search index', async () => {
  const { space, id, text } = await createMarkdownNote('recieve');
  await correctNote(space, id, text, buildCorrections(text, { recieve: 'receive' }));
  expect(await searchNotes(space, ALL, 'receive')).toHaveLength(1);
});

test('correctNote rejects corrections for outdated text', async () => {
  const { space, id } = await createMarkdownNote('new text');
  await expect(correctNote(space, id, 'old text', [])).rejects.toMatchObject({
    code: 'noteChanged',
  });
});

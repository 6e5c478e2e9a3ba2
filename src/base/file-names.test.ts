import { expect, test } from 'vitest';
import { createNamer } from './file-names';

test('equal names are numbered, skipping those that exist in any letter case', () => {
  const getUniqueName = createNamer(['NOTE (3).md']);
  const names = ['Note.md', 'Note.md', 'Note.md', 'note.md'].map(getUniqueName);
  expect(names).toEqual(['Note.md', 'Note (2).md', 'Note (4).md', 'note (5).md']);
});

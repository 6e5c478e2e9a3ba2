import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createField } from '../../../../test/support/contacts';
import { readCards } from './read';
import { writeCard } from './write';

const createCard = (overrides) => ({
  name: 'Ada King',
  nameParts: [],
  fields: [],
  notes: '',
  groups: [],
  ...overrides,
});

const roundTripCard = (overrides) => [...readCards(Buffer.from(writeCard(createCard(overrides))))];

test('writes vCard 3.0 with a structured name and standard types', () => {
  const card = createCard({ fields: [createField('TEL', '555 0100', 'Mobile')] });
  expect(writeCard(card).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Ada King',
    'N:King;Ada;;;',
    'TEL;TYPE=CELL:555 0100',
    'END:VCARD',
    '',
  ]);
});

test('folds lines at 75 bytes without splitting a character', () => {
  const lines = writeCard(createCard({ notes: 'aé京🔑'.repeat(60) })).split('\r\n');
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
});

test('a value cannot inject a property or a card', () => {
  const notes = 'x\nEND:VCARD\nBEGIN:VCARD\nFN:Mallory\nTEL:666';
  expect(roundTripCard({ notes })).toMatchObject([{ name: 'Ada King', fields: [], notes }]);
});

test('custom labels and groups survive a round trip', () => {
  const expected = {
    fields: [createField('TEL', '555,12#', 'Burner; old'), createField('IMPP', 'ada.01', 'Signal')],
    groups: ['Press, EU', '家族'],
  };
  expect(roundTripCard(expected)).toMatchObject([expected]);
});

test('arbitrary notes survive a round trip', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'\\n,;: \n="'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const property = fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (text) => {
    expect(roundTripCard({ notes: text.trim() })[0].notes).toBe(text.trim());
  });
  fc.assert(property, { seed: 1 });
});

import { beforeEach, describe, expect, test } from 'vitest';
import { checkHint, hintTrash, listHints, looksLikePassword, saveHint } from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';

const DRAFT = { site: 'Bank', username: 'ada.king', hint: 'First cat, then the year' };

describe('validation', () => {
  test.each(['ada.king', ' ADA.KING '])('rejects the username "%s" as a hint', (hint) => {
    expect(checkHint({ ...DRAFT, hint })).toEqual({
      hint: 'The hint cannot be the same as the username.',
    });
  });

  test('requires a site and a hint, but no username', () => {
    expect(Object.keys(checkHint({ site: ' ', username: '', hint: '' }))).toEqual(['site', 'hint']);
  });

  test.each(['abcdefghijk1', 'Tr0ub4dor&3xyz', ' CorrectHorseBattery\n', 'пароль123456'])(
    'classifies %j as a password',
    (hint) => {
      expect(looksLikePassword(hint)).toBe(true);
    },
  );

  test.each([
    ['has 11 characters', 'Abcdefghi1!'],
    ['contains a space', 'Tr0ub4dor &3xyz'],
    ['has one character class', 'grandmothersstreet'],
    ['is a Chinese sentence', '我第一只猫的名字加上2个数字'],
  ])('does not classify a hint that %s as a password', (_description, hint) => {
    expect(looksLikePassword(hint)).toBe(false);
  });
});

describe('storage', () => {
  let space;

  beforeEach(async () => {
    ({ space } = await unlockedPhone());
  });

  const listSites = async (query) => (await listHints(space, ALL, query)).map(({ site }) => site);

  test('saveHint enforces validation', async () => {
    await expect(saveHint(space, { ...DRAFT, hint: DRAFT.username })).rejects.toThrow('username');
  });

  test('sorts hints by site, ignoring a URL prefix', async () => {
    for (const site of ['mail', 'https://www.zoo.example', 'Ämter'])
      await saveHint(space, { ...DRAFT, site });
    expect(await listSites()).toEqual(['Ämter', 'mail', 'https://www.zoo.example']);
  });

  test('a query matches the site, the username and the hint', async () => {
    await saveHint(space, DRAFT);
    expect(await listSites('ban king cat')).toEqual(['Bank']);
  });

  test('a query does not match the text from before an edit', async () => {
    await saveHint(space, { ...DRAFT, hint: 'First dog' }, await saveHint(space, DRAFT));
    expect(await listSites('cat')).toEqual([]);
  });

  test('a query does not match a trashed hint', async () => {
    await hintTrash.put(space, [await saveHint(space, DRAFT)]);
    expect(await listSites('bank')).toEqual([]);
  });
});

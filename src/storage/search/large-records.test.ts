import { eq } from 'drizzle-orm';
import { difference, range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { search } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { indexTexts } from '../../../test/support/search';
import { searchEntries } from '../schema/core';

const FILLER = range(600)
  .map((index) => `Nothing happened on day d${index}.\n`)
  .join('');
const BODY = `Prologue 1990\n${FILLER}Epilogue 2005`;

let space;

const findIds = async (query, where = undefined) =>
  (await search(space.db, query, { limit: 10, where })).map(({ id }) => id);

const listEntryIds = async () =>
  (await space.db.select({ id: searchEntries.id }).from(searchEntries)).map(({ id }) => id);

beforeEach(async () => {
  ({ space } = await unlockedPhone());
  await indexTexts(space, { large: BODY, short: 'Epilogue' });
});

test('an edit replaces only the record row and the changed passage', async () => {
  const previousIds = await listEntryIds();
  await indexTexts(space, { large: BODY.replace('d300', 'dock') });
  expect(difference(await listEntryIds(), previousIds)).toHaveLength(2);
});

test('a query matches across reused and new passages', async () => {
  await indexTexts(space, { large: BODY.replace('d300', 'dock') });
  expect(await findIds('prologue dock epilogue')).toEqual(['large']);
});

test('an edit moves the record to the top of the results', async () => {
  expect(await findIds('epilogue')).toEqual(['short', 'large']);
  await indexTexts(space, { large: `Draft\n${BODY}` });
  expect(await findIds('epilogue')).toEqual(['large', 'short']);
});

test('a previous title leaves every passage', async () => {
  await indexTexts(space, { large: { title: 'Secret', body: BODY } });
  await indexTexts(space, { large: { title: 'Diary', body: BODY } });
  expect(await findIds('secret')).toEqual([]);
});

test('two numbers match in different passages', async () => {
  expect(await findIds('1990 2005')).toEqual(['large']);
});

test('the terms of a query must be in the same record', async () => {
  await indexTexts(space, { other: `${FILLER}Appendix` });
  expect(await findIds('prologue appendix')).toEqual([]);
});

test('the where option filters large records', async () => {
  expect(await findIds('epilogue', eq(searchEntries.recordId, 'short'))).toEqual(['short']);
});

test('a record that shrinks leaves no passage rows', async () => {
  await indexTexts(space, { large: 'Prologue' });
  expect(await listEntryIds()).toHaveLength(2);
});

test('a long record that grows stays searchable by its first passages', async () => {
  await indexTexts(space, { large: BODY.slice(0, 4000) });
  await indexTexts(space, { large: BODY });
  expect(await findIds('prologue epilogue')).toEqual(['large']);
});

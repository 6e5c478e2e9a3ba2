import { expect, test, vi } from 'vitest';
import { toUtf8 } from '../../../base/bytes';
import { insertRowPage } from './row-pages';
import { MAX_PAGE_ROWS } from './tables';

const VALID_PAGE = {
  table: 'hints',
  columns: ['id', 'site'],
  encodings: ['raw', 'text'],
  rows: [['1', 'Bank']],
};

test('insertRowPage binds every cell as a parameter', async () => {
  const query = vi.fn();
  await insertRowPage(query, VALID_PAGE);

  expect(query).toHaveBeenCalledExactlyOnceWith(
    'insert or replace into "hints" ("id","site") values (?,?)',
    ['1', toUtf8('Bank')],
  );
});

test.each([
  ['SQL in the table name', { table: 'hints"; drop table notes; --' }],
  ['SQL in a column name', { columns: ['id', 'site") select 1, 2; --'] }],
  ['an unknown encoding', { encodings: ['raw', 'base64'] }],
  ['a row of the wrong length', { rows: [['1']] }],
  ['an object as a cell', { rows: [['1', {}]] }],
  ['too many rows', { rows: Array(MAX_PAGE_ROWS + 1).fill(['1', 'Bank']) }],
  ['no rows array', { rows: null }],
])('insertRowPage rejects a page with %s', (_name, fields) => {
  expect(() => insertRowPage(vi.fn(), { ...VALID_PAGE, ...fields })).toThrow(/damaged/);
});

import { expect, test } from 'vitest';
import { toUtf8 } from '../../../base/bytes';
import { buildInsert } from './row-pages';
import { MAX_PAGE_ROWS } from './tables';

const VALID_PAGE = {
  table: 'hints',
  columns: ['id', 'site'],
  encodings: ['raw', 'text'],
  rows: [['1', 'Bank']],
};

test('buildInsert binds every cell as a parameter', () => {
  expect(buildInsert(VALID_PAGE)).toEqual({
    statement: 'insert or replace into "hints" ("id","site") values (?,?)',
    params: ['1', toUtf8('Bank')],
  });
});

test.each([
  ['SQL in the table name', { table: 'hints"; drop table notes; --' }],
  ['SQL in a column name', { columns: ['id', 'site") select 1, 2; --'] }],
  ['an unknown encoding', { encodings: ['raw', 'base64'] }],
  ['a row of the wrong length', { rows: [['1']] }],
  ['an object as a cell', { rows: [['1', {}]] }],
  ['too many rows', { rows: Array(MAX_PAGE_ROWS + 1).fill(['1', 'Bank']) }],
  ['no rows array', { rows: null }],
])('buildInsert rejects a page with %s', (_name, fields) => {
  expect(() => buildInsert({ ...VALID_PAGE, ...fields })).toThrow(/damaged/);
});

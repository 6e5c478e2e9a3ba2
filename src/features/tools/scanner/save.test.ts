import { expect, test } from 'vitest';
import { exposesHiddenPages, isScanConfidential } from './save';

const HIDDEN = { hidden: true };
const VISIBLE = { hidden: false };

test.each([
  { page: VISIBLE, folder: VISIBLE, expected: false },
  { page: HIDDEN, folder: VISIBLE, expected: true },
  { page: VISIBLE, folder: HIDDEN, expected: true },
])(
  'isScanConfidential is $expected for page $page and folder $folder',
  ({ page, folder, expected }) => {
    expect(isScanConfidential([VISIBLE, page], folder)).toBe(expected);
  },
);

test.each([
  { page: VISIBLE, folder: VISIBLE, expected: false },
  { page: HIDDEN, folder: VISIBLE, expected: true },
  { page: HIDDEN, folder: HIDDEN, expected: false },
])(
  'exposesHiddenPages is $expected for page $page and folder $folder',
  ({ page, folder, expected }) => {
    expect(exposesHiddenPages([VISIBLE, page], folder)).toBe(expected);
  },
);

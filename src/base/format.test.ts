import { expect, test } from 'vitest';
import { dayNames } from './day-names';
import { dateFormats } from './format';

const DAY = '2026-12-29';
const ISOLATED_TEXT = /^\u200e\u2068.+\u2069$/;

test('a Hebrew date is isolated from the English text around it', () => {
  expect(dateFormats({ tag: 'he-IL' }).day(DAY)).toMatch(ISOLATED_TEXT);
  expect(dayNames('he-IL', DAY).shortDay(DAY)).toMatch(ISOLATED_TEXT);
});

test('an English date has no bidi control characters', () => {
  expect(dateFormats({ tag: 'en-GB' }).day(DAY)).toBe('29 Dec 2026');
});

test('every day of a Gregorian month has the same month name in a Persian locale', () => {
  const { month } = dayNames('fa-IR', DAY);
  expect(month('2026-12-01')).toBe(month('2026-12-31'));
});

import { expect, test } from 'vitest';
import { createLine } from '../../test/support/ocr-lines';
import { formatText } from './layout';
import { mergePasses } from './merge';

/** Each argument is the list of lines of one pass. */
const mergeToText = (...passes) => formatText(mergePasses(passes.map((lines) => [lines])));

test('each word comes from the most confident pass', () => {
  const first = createLine('Tota1 due 8.20', { confidences: { Tota1: 40, '8.20': 95 } });
  const second = createLine('Total due B.20', { y: 102 });
  expect(mergeToText([first], [second])).toBe('Total due 8.20');
});

test('two passes that agree outvote a more confident one', () => {
  const outlier = createLine('3.20', { confidences: { '3.20': 90 } });
  expect(mergeToText([outlier], [createLine('8.20')], [createLine('8.20')])).toBe('8.20');
});

test('two confident words replace one word that spans both', () => {
  const second = createLine('Thank you', { confidences: { Thank: 90, you: 90 } });
  expect(mergeToText([createLine('Thankyou')], [second])).toBe('Thank you');
});

test('a low-confidence word that only one pass found is discarded', () => {
  const first = createLine('Paid    ~', { confidences: { '~': 60 } });
  expect(mergeToText([first], [createLine('Paid')])).toBe('Paid');
});

test('a line below the noise threshold is discarded', () => {
  const noise = createLine('eee', { y: 140, confidences: { eee: 10 } });
  expect(mergeToText([createLine('Paid'), noise])).toBe('Paid');
});

test('a bar is discarded only at the start or the end of a line', () => {
  expect(mergeToText([createLine('| Home | News |')])).toBe('Home | News');
});

test('Arabic words stay in reading order', () => {
  const text = 'الكلب يشرب الماء';
  expect(mergeToText([createLine(text)], [createLine(text)])).toBe(text);
});

test('Chinese words are joined without spaces', () => {
  expect(mergeToText([createLine('狗 在 喝 水')])).toBe('狗在喝水');
});

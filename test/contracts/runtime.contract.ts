/** JavaScript engine features that shared code requires, and that vary between Hermes builds. */
import { assertEqual } from './assertions';
import { defineContract } from './contract';

export default defineContract('JavaScript runtime', [], {
  'TextDecoder preserves a byte-order mark with ignoreBOM'() {
    const bytes = new TextEncoder().encode('\uFEFFé😀');
    assertEqual(new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes), '\uFEFFé😀');
  },

  'String.normalize applies compatibility decomposition'() {
    assertEqual('éﬁ'.normalize('NFKD'), 'e\u0301fi');
  },

  'RegExp supports Unicode property escapes'() {
    assertEqual('a 語 1 😀'.match(/\p{L}|\p{Extended_Pictographic}/gu)?.join(''), 'a語😀');
  },

  'Intl.Collator sorts numerically'() {
    const { compare } = new Intl.Collator('en', { numeric: true });
    assertEqual(['File 10', 'file 2'].sort(compare), ['file 2', 'File 10']);
  },

  'Intl.DateTimeFormat applies hourCycle and timeZone'() {
    const formatter = new Intl.DateTimeFormat('en-US', {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone: 'UTC',
    });
    assertEqual(formatter.format(Date.parse('2027-12-31T23:45:00Z')), '23:45');
  },
});

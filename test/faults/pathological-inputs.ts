/** Files within the size limits whose structure maximises a parser's memory or time. */
import { MAX_PHOTO_BYTES } from '../../src/features/vault';

const MAX_NOTE_BYTES = 5_000_000;
const MAX_VCARD_BYTES = 100_000_000;

/** Returns a function that builds `prefix`, repeats of `pattern` and `suffix`, in at most `maxBytes`. */
function defineInput(maxBytes, prefix, pattern, suffix = '') {
  const repeatCount = Math.floor((maxBytes - prefix.length - suffix.length) / pattern.length);
  return () =>
    Buffer.concat([
      Buffer.from(prefix, 'latin1'),
      Buffer.alloc(repeatCount * pattern.length, pattern, 'latin1'),
      Buffer.from(suffix, 'latin1'),
    ]);
}

const definePhoto = (...parts) => defineInput(MAX_PHOTO_BYTES, ...parts);
const defineNote = (...parts) => defineInput(MAX_NOTE_BYTES, ...parts);
const defineVcard = (prefix, pattern) =>
  defineInput(MAX_VCARD_BYTES, `BEGIN:VCARD\n${prefix}`, pattern, '\nEND:VCARD\n');

const LONG_URL = 'u'.repeat(1_000_000);

export const INPUT_BUILDERS = {
  'empty segments.jpeg': definePhoto('\xff\xd8', '\xff\xdb\0\x02', '\xff\xd9'),
  'empty chunks.png': definePhoto('\x89PNG\r\n\x1a\n', '\0\0\0\0IDAT\0\0\0\0'),
  'empty chunks.webp': definePhoto('RIFF\xff\xff\xff\x7fWEBP', 'ANMF\0\0\0\0'),

  'short lines.txt': defineNote('', '1\n'),
  'control characters.txt': defineNote('', '\x01'),
  'short words.txt': defineNote('', 'a '),
  'emphasis.md': defineNote('', '*a* '),
  'unclosed emphasis.md': defineNote('', '*', 'a'),
  'unclosed brackets.md': defineNote('', '['),
  'nested quotes.md': defineNote('', '>'),
  'spaces.md': defineNote('a', ' ', 'a'),
  'wide table.md': () => Buffer.from(`${'|a'.repeat(1_000_000)}\n${'|-'.repeat(1_000_000)}`),
  'repeated reference.md': () => Buffer.from(`[a]: ${LONG_URL}\n\n${'[a] '.repeat(10_000)}`),
  'long link.md': () => Buffer.from(`[${'*a* '.repeat(10_000)}](${LONG_URL})`),

  'blank lines.vcf': defineVcard('', '\n'),
  'folded lines.vcf': defineVcard('NOTE:', '\n a'),
  'properties.vcf': defineVcard('', 'TEL:1\n'),
  'name components.vcf': defineVcard('N:', ';'),
  'parameters.vcf': defineVcard('TEL', ';a'),
  'quoted-printable.vcf': defineVcard('NOTE;ENCODING=QUOTED-PRINTABLE:', '=41'),
  'unclosed cards.vcf': defineVcard('', 'BEGIN:VCARD\n'),
  'nested cards.vcf': defineVcard('', 'AGENT:\nBEGIN:VCARD\n'),
};

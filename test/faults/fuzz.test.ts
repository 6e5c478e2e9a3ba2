/** The fuzz tests for photo metadata, Markdown, numbers and sealed streams are beside those parsers. */
import { hash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeCipher } from '../../dev/stand-ins/node/cipher';
import { sourceOf } from '../../src/base/bytes';
import { Failure } from '../../src/base/failure';
import { deriveBackupKey, encodeUint32 } from '../../src/features/backup/file/header';
import { readCards } from '../../src/features/contacts/vcard/read';
import { writeCard } from '../../src/features/contacts/vcard/write';
import { parseNoteFile, serializeNoteFile } from '../../src/features/notes/files/conversion';
import { typeOf } from '../../src/features/vault/file-types';
import { IS_EXHAUSTIVE, SEED } from './harness/settings';

const FUZZ_OPTIONS = { seed: SEED, numRuns: IS_EXHAUSTIVE ? 20_000 : 300 };

const arbitraryTokens = (tokens) =>
  fc.array(fc.constantFrom(...tokens), { maxLength: 30, size: 'max' });

/** Concatenates `tokens`, in which each character stands for one byte. */
const arbitraryBytes = (tokens) =>
  arbitraryTokens(tokens).map((parts) => Buffer.from(parts.join(''), 'latin1'));

const FILE_SIGNATURE_TOKENS = [
  ...['\xff\xd8\xff', '\x89PNG\r\n', 'GIF89a', 'RIFF', 'WEBP', 'BM', '\x1aE\xdf\xa3', '%PDF-1'],
  ...['\0\0\0\x18', 'ftyp', 'heic', 'avif', 'M4A ', 'qt  ', 'moov', '\0', '\n', ' '],
  ...['<svg>', '<html>', '<script>', '<?xml '],
];

test('no file content is given a MIME type that a web view would execute', () =>
  fc.assert(
    fc.asyncProperty(arbitraryBytes(FILE_SIGNATURE_TOKENS), async (bytes) => {
      const { mime } = await typeOf(sourceOf(bytes));
      expect(mime).toMatch(/^(?:(?:image|video|audio)\/\w+|application\/(?:pdf|octet-stream))$/);
    }),
    FUZZ_OPTIONS,
  ));

const VCARD_VALUE_TOKENS = [
  ...['a', 'Z9', ' ', ':', ';', ',', '"', '=', '\\', '\\n', '^n', '=0A', '=C3', '\xc3\xa9', '\xff'],
  ...['1990-02-30', '--0229', 'tel:', 'data:;base64,', '\r\n ', '=\r\n', '\n', '\0'],
];
const VCARD_PROPERTY_TOKENS = [
  ...['FN', 'N', 'TEL', 'EMAIL', 'ADR', 'ORG', 'NOTE', 'BDAY', 'CATEGORIES', 'PHOTO', 'AGENT'],
  ...['LABEL', 'KEY', 'a.URL', 'a.X-ABLabel', 'X-ANDROID-CUSTOM', '__proto__', 'constructor'],
].flatMap((name) => [`\r\n${name}`, `\r\n${name}:`]);
const VCARD_PARAMETER_TOKENS = [
  ...[';TYPE=', ';HOME', ';ENCODING=b', ';ENCODING=QUOTED-PRINTABLE'],
  ...[';CHARSET=', ';CHARSET=shift_jis', ';CHARSET=utf-16', ';CHARSET=iso-2022-kr'],
].flatMap((parameter) => [parameter, `${parameter}:`]);
const VCARD_TOKENS = [...VCARD_VALUE_TOKENS, ...VCARD_PROPERTY_TOKENS, ...VCARD_PARAMETER_TOKENS];

const arbitraryVcard = arbitraryBytes(VCARD_TOKENS).map((body) =>
  Buffer.concat([Buffer.from('BEGIN:VCARD\r\n'), body, Buffer.from('\r\nEND:VCARD\r\n')]),
);

test('a malformed vCard is either read or rejected with a sentence for the owner', () =>
  fc.assert(
    fc.property(arbitraryVcard, (bytes) => {
      const [{ error }] = readCards(bytes);
      return error === undefined || error instanceof Failure;
    }),
    FUZZ_OPTIONS,
  ));

test('a malformed vCard does not affect the card after it', () => {
  const validCard = Buffer.from('BEGIN:VCARD\r\nFN:Ana\r\nEND:VCARD\r\n');
  fc.assert(
    fc.property(arbitraryVcard, (bytes) => {
      const [, secondCard] = readCards(Buffer.concat([bytes, validCard]));
      expect(secondCard).toMatchObject({ name: 'Ana', fields: [], error: undefined });
    }),
    FUZZ_OPTIONS,
  );
});

test('a vCard without base64 values keeps its text through an export', () => {
  const getTexts = ({ name, notes, fields }) => [
    name,
    notes,
    new Set(fields.map(({ value }) => value)),
  ];
  fc.assert(
    fc.property(arbitraryVcard, (bytes) => {
      const [card] = readCards(bytes);
      fc.pre(!card.error && !/base64|ENCODING=b/.test(bytes.toString()));
      // Each import strips one "tel:" prefix from a value.
      fc.pre(!card.fields.some(({ value }) => value.startsWith('tel:')));
      const exportedCards = [...readCards(Buffer.from(writeCard(card)))];
      expect(exportedCards.map(getTexts)).toEqual([getTexts(card)]);
    }),
    FUZZ_OPTIONS,
  );
});

test('a Markdown file loses no word to its title or front matter', () => {
  const tokens = [
    '---\n',
    '+++\n',
    '...\n',
    'title: ',
    '# ',
    '"',
    '\n',
    '\r\n',
    ' ',
    'Plan',
    'WORD',
  ];
  fc.assert(
    fc.property(arbitraryTokens(tokens), (parts) => {
      const text = parts.map((part, index) => (part === 'WORD' ? `w${index}w` : part)).join('');
      const exportedText = serializeNoteFile(parseNoteFile('Plan.md', text), 'md');
      return (text.match(/w\d+w/g) ?? []).every((word) => exportedText.includes(word));
    }),
    FUZZ_OPTIONS,
  );
});

/** Has a valid checksum, which anyone can compute. */
const arbitraryBackupHeader = fc
  .tuple(fc.nat(2), fc.nat(2 ** 32 - 1), fc.uint8Array({ minLength: 48, maxLength: 48 }))
  .map(([version, iterations, saltAndKeyCheck]) => {
    const prefix = [Buffer.from('PTKB'), Buffer.of(version), encodeUint32(iterations)];
    const fields = Buffer.concat([...prefix, saltAndKeyCheck]);
    return new Uint8Array([...fields, ...hash('sha256', fields, 'buffer').subarray(0, 8)]);
  });

test('a crafted backup header is rejected after at most 10 million PBKDF2 iterations', () =>
  fc.assert(
    fc.asyncProperty(arbitraryBackupHeader, async (header) => {
      let iterationCount = 0;
      async function pbkdf2(_secret, _salt, iterations) {
        iterationCount += iterations;
        return new Uint8Array(32);
      }
      const derivation = deriveBackupKey({ ...nodeCipher, pbkdf2 }, sourceOf(header), 'passphrase');
      await expect(derivation).rejects.toBeInstanceOf(Failure);
      expect(iterationCount).toBeLessThanOrEqual(10_000_000);
    }),
    FUZZ_OPTIONS,
  ));

import { describe, expect, test } from 'vitest';
import { buildVcard, createField } from '../../../../test/support/contacts';
import { readCards } from './read';

const parseFile = (text, encoding = 'utf8') => [...readCards(Buffer.from(text, encoding))];
const parseCard = (...lines) => parseFile(buildVcard(...lines))[0];
const summarizeCards = (text) => parseFile(text).map((card) => [card.name, card.error?.code]);

describe('file encodings', () => {
  const lines = [
    'VERSION:3.0',
    'FN:Zoë Ångström',
    'TEL;TYPE=CELL:555 0100',
    'NOTE:folded ',
    ' note',
  ];
  const vcard = buildVcard(...lines);

  test.each([
    ['CRLF', vcard, 'utf8'],
    ['LF', vcard.replaceAll('\r\n', '\n'), 'utf8'],
    ['CR', vcard.replaceAll('\r\n', '\r'), 'utf8'],
    ['CR CR LF', vcard.replaceAll('\r\n', '\r\r\n'), 'utf8'],
    ['blank lines', vcard.replaceAll('\r\n', '\r\n\r\n'), 'utf8'],
    ['no final line break', vcard.trimEnd(), 'utf8'],
    ['lower-case names', vcard.replace(/^[A-Z]+|VCARD/gm, (name) => name.toLowerCase()), 'utf8'],
    ['text around the card', `Sent from my phone\r\n${vcard}Regards`, 'utf8'],
    ['a UTF-8 byte order mark', `\ufeff${vcard}`, 'utf8'],
    ['UTF-16', `\ufeff${vcard}`, 'utf16le'],
  ])('parses a file with %s', (_description, text, encoding) => {
    expect(parseFile(text, encoding)).toMatchObject([
      {
        name: 'Zoë Ångström',
        fields: [createField('TEL', '555 0100', 'Mobile')],
        notes: 'folded note',
        error: undefined,
      },
    ]);
  });

  test.each([
    ['Windows-1252', 'FN;CHARSET=Windows-1252:Ren\xe9e', 'Renée'],
    ['Shift_JIS with a 0x5C trail byte', 'FN;CHARSET=SHIFT_JIS:\x95\x5c\x93\x63', '表田'],
    ['UTF-8 declared as ASCII', 'FN;CHARSET=us-ascii:Zo\xc3\xab', 'Zoë'],
    ['ASCII padded with NUL', 'FN:Ada\0\0', 'Ada'],
    ['UTF-8 folded inside a character', 'FN:Zo\xc3\r\n \xab', 'Zoë'],
    ['quoted-printable with a soft break', 'FN;ENCODING=QUOTED-PRINTABLE:=D0=AF=D0=\r\n=BD', 'Ян'],
    ['quoted-printable KOI8-R', 'FN;CHARSET=KOI8-R;QUOTED-PRINTABLE:=F1=CE', 'Ян'],
  ])('decodes a value in %s', (_description, line, expected) => {
    expect(parseFile(buildVcard(line), 'latin1')[0].name).toBe(expected);
  });

  test('gives the same card wherever its lines are folded', () => {
    const line = 'ADR;TYPE=work;LABEL="Desk: 4, Dock Road";PREF=1:;;4 Dock Road;Leith;;EH6;UK';
    const expected = parseCard('FN:Ada', line);
    for (let index = 1; index < line.length; index++) {
      const card = parseCard('FN:Ada', line.slice(0, index), ` ${line.slice(index)}`);
      expect(card, `fold at index ${index}`).toMatchObject({
        name: 'Ada',
        fields: expected.fields,
      });
    }
  });
});

describe('fields', () => {
  test.each([
    ['TEL;WORK;FAX:555 0101', createField('TEL', '555 0101', 'Work fax')],
    ['TEL;type=CELL;type=VOICE;type=pref:555', createField('TEL', '555', 'Mobile')],
    [
      'TEL;VALUE=uri;TYPE="home,voice":tel:+1-555;ext=7',
      createField('TEL', '+1-555 ext. 7', 'Home'),
    ],
    [
      'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=42=6F=61=74):555',
      createField('TEL', '555', 'Boat'),
    ],
    [
      'item1.TEL:555\r\nitem1.X-ABLabel:_$!<AssistantPhone>!$_',
      createField('TEL', '555', 'Assistant phone'),
    ],
    ['EMAIL;PREF;INTERNET:ada@example.org', createField('EMAIL', 'ada@example.org')],
    ['URL:https\\://example.org/a,b', createField('URL', 'https://example.org/a,b')],
    ['ORG:Smith\\, Jones;News', createField('ORG', 'Smith, Jones, News')],
    ['ADR:;;1 Quay;Oslo;;0150;Norway', createField('ADR', '1 Quay\nOslo 0150\nNorway')],
    ['BDAY:19840229', createField('BDAY', '1984-02-29')],
    ['BDAY:--0229', createField('BDAY', '--02-29')],
    ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09', createField('BDAY', '--05-09')],
    ['X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Kit;1;;;', createField('NICKNAME', 'Kit')],
    ['X-THREEMA:ABCD1234', createField('X-THREEMA', 'ABCD1234')],
  ])('parses %s', (line, expected) => {
    expect(parseCard('FN:Ada', line).fields).toMatchObject([expected]);
  });

  test('ignores metadata properties', () => {
    expect(parseCard('FN:Ada', 'PRODID:-//Example//EN', 'REV:20270101T000000Z').fields).toEqual([]);
  });

  test.each([
    ['escapes', 'NOTE:a\\nb\\, c\\; d\\\\n', 'a\nb, c; d\\n'],
    ['an unescaped line break', 'NOTE:see\r\nhttps://example.org', 'see\nhttps://example.org'],
    ['a quoted-printable backslash', 'NOTE;QUOTED-PRINTABLE:C:\\new=0D=0Ax', 'C:\\new\nx'],
  ])('parses a note with %s', (_description, line, expected) => {
    expect(parseCard('FN:Ada', line).notes).toBe(expected);
  });

  test('maps categories to groups, except the default category of Google', () => {
    const card = parseCard('FN:Ada', 'CATEGORIES:myContacts,Press\\, EU,Family');
    expect(card.groups).toEqual(['Press, EU', 'Family']);
  });

  test.each([
    ['2.1', 'PHOTO;JPEG;ENCODING=BASE64:\r\n QUJD\r\n REVG\r\n'],
    ['3.0', 'PHOTO;ENCODING=b;TYPE=JPEG:QUJDREVG'],
    ['4.0', 'PHOTO:data:image/jpeg;base64,QUJDREVG'],
  ])('extracts a vCard %s photo', (_version, line) => {
    expect(parseCard('FN:Ada', line).photo).toBe('QUJDREVG');
  });

  test('keeps a remote photo URL as text', () => {
    expect(parseCard('FN:Ada', 'PHOTO;VALUE=uri:https://example.org/a.jpg')).toMatchObject({
      photo: undefined,
      fields: [createField('PHOTO', 'https://example.org/a.jpg')],
    });
  });
});

test.each([
  ['N:King;Ada;M.;Dr;PhD', 'Dr Ada M. King PhD'],
  ['ORG:Harbour Office', 'Harbour Office'],
  ['EMAIL:desk@example.org', 'desk@example.org'],
  ['TEL:555 0100', '555 0100'],
  ['NOTE:Met at the border', 'No name'],
])('derives the name of a card without FN from %s', (line, expected) => {
  expect(parseCard(line).name).toBe(expected);
});

describe('card boundaries', () => {
  test('splits files concatenated without a line break', () => {
    const text = `${buildVcard('FN:Ada').trimEnd()}\ufeff${buildVcard('FN:Bo')}`;
    expect(summarizeCards(text)).toEqual([
      ['Ada', undefined],
      ['Bo', undefined],
    ]);
  });

  test('yields a nested AGENT card separately', () => {
    const text = buildVcard('FN:Ada', 'AGENT:', buildVcard('FN:Bo', 'TEL:2'), 'TEL:1');
    expect(parseFile(text)).toMatchObject([
      { name: 'Bo', fields: [{ value: '2' }] },
      { name: 'Ada', fields: [{ value: '1' }] },
    ]);
  });

  test.each([
    ['cutOff', 'BEGIN:VCARD\r\nFN:Ada\r\n'],
    ['emptyCard', buildVcard('VERSION:3.0')],
    ['unknownCharset', buildVcard('FN;CHARSET=X-UNKNOWN:Zoë')],
    ['garbledName', buildVcard('FN;QUOTED-PRINTABLE:Ren=E9e')],
    ['cardTooLarge', buildVcard('TEL:1\r\n'.repeat(5001))],
    ['cardTooLarge', buildVcard(`ADR:${';'.repeat(600_000)}\r\n`.repeat(2))],
  ])('reports %s and continues with the next card', (expectedCode, invalidCard) => {
    expect(summarizeCards(invalidCard + buildVcard('FN:Bo'))).toEqual([
      [expect.any(String), expectedCode],
      ['Bo', undefined],
    ]);
  });
});

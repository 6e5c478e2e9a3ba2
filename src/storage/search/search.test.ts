import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unlockedPhone } from '../../../test/support/phone';
import { indexTexts } from '../../../test/support/search';
import { retrieve, search } from '.';

const drawn = (spans) => spans.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('');

async function searchOver(texts) {
  const { space } = await unlockedPhone();
  await indexTexts(space, texts);
  const hits = (query, options = {}) => search(space.db, query, { limit: 50, ...options });
  return {
    space,
    hits,
    ids: async (query, options) => (await hits(query, options)).map((hit) => hit.id),
    snippets: async (query) => (await hits(query)).map((hit) => drawn(hit.snippet)),
  };
}

/** Each case is a query and the one text that it finds, with the marks that it gets. */
async function expectFound(cases) {
  const texts = cases.map(([, marked]) => marked.replace(/[[\]]/g, ''));
  const found = await searchOver(Object.fromEntries(texts.map((text) => [text, text])));
  for (const [query, marked] of cases)
    expect.soft(await found.snippets(query), query).toEqual([marked]);
  return found;
}

test('words are found by their start, whatever their case and accents', async () => {
  const { ids } = await expectFound([
    ['CAFE zur', 'Le [Café] de [Zür]ich'],
    ['résumé', 'My [resume]'],
    ['jose', '[Jose\u0301] typed on a Mac'],
    ['strasse', 'Große [Straße] 5'],
    ['lodz', '[Łódź]'],
    ['istanbul isik', '[İSTANBUL] [ışık]'],
    ['οδος', '[ΟΔΌΣ]'],
    ['nguyen duc', '[Nguyễn] [Đức]'],
    ['office', 'The ﬁne [oﬃce] door'],
    ['obrien', 'Ask [O’Brien]'],
    ['brien', 'Ask O’[Brien]'],
    ['wi-fi', 'Guest [WiFi]'],
    ['covid-19', '[COVID19] test'],
    ['🔑', 'Spare [🔑] here'],
  ]);
  expect(await ids('urich')).toEqual([]);
  expect(await ids('cafe resume')).toEqual([]);
});

test('a phone number is found however it is spaced', async () => {
  const { ids } = await expectFound([
    ['5551234567', 'Call +1 ([555) 123-4567] now'],
    ['555.123.4567', 'Call +1 ([555) 123-4567] now'],
    ['34567', 'Call +1 (555) 12[3-4567] now'],
    ['06 98 76 54 32', 'Marie [0698765432]'],
    ['+33 6 98 76 54 32', 'Marie 0[698765432]'],
    ['020 7946 0958', 'Desk +44 [20 7946 0958]'],
    ['0791112233', 'هاتف [٠٧٩ ١١١ ٢٢٣٣]'],
    ['8041', 'IMG[8041].jpg'],
  ]);
  expect(await ids('5551234568')).toEqual([]);
});

test('one or two characters are found inside a sentence without spaces', async () => {
  const { ids } = await expectFound([
    ['京', '我明天去北[京]开会'],
    ['北京', '我明天去[北京]开会'],
    ['去北京开会', '我明天[去北京开会]'],
    ['らーめん', '昨日[ラーメン]を食べた'],
    ['iphone', '新しい[iPhone]です'],
    ['ข้าว', 'ฉันกิน[ข้าว]แล้ว'],
    ['กิ', 'ฉัน[กิ]นข้าวแล้ว'],
    ['대학', '서울[대학]교에서 만나요'],
    ['서우', '[서울]대학교에서 만나요'],
    ['𠮷', '今日は[𠮷]野家'],
  ]);
  expect(await ids('京北')).toEqual([]);
  expect(await ids('明天北京')).toEqual([]);
});

test('Arabic, Hebrew, Hindi and Russian are found as people type them', async () => {
  const { ids } = await expectFound([
    ['احمد', 'قال [أَحْمَدُ] نعم'],
    ['مدرسه', 'ذهبت لل[مدرسة]'],
    ['الكتاب', 'هذا [كتاب] جديد'],
    ['בית', 'אני ב[בית]'],
    ['किता', 'यह [किता]ब है'],
    ['जरूर', 'वह [ज़रूर] आएगा'],
    ['ЕЛКА', 'Новогодняя [ёлка]'],
  ]);
  expect(await ids('कुता')).toEqual([]);
});

test('operators are just text, and no query or text is an error', async () => {
  const { space, ids, hits } = await searchOver({ a: 'tea or coffee', b: 'tea', c: 'not near' });
  expect(await ids('tea OR coffee')).toEqual(['a']);
  expect(await ids('"tea" -coffee*')).toEqual(['a']);
  expect(await ids('NOT NEAR(')).toEqual(['c']);
  expect(await ids('" * - ^ : {}')).toEqual([]);

  const texts = fc.sample(fc.string({ unit: 'grapheme', maxLength: 12 }), {
    seed: 4,
    numRuns: 200,
  });
  await indexTexts(space, { ...texts.map((text) => ({ title: `x ${text}`, body: '' })) });
  for (const [id, text] of texts.entries()) {
    const found = await hits(`x ${text}`, { limit: 200 });
    const own = found.find((hit) => hit.id === String(id));
    expect(own?.markedTitle.map((span) => span.text).join('')).toBe(`x ${text}`);
  }
});

test('title matches come first, then the last changed, page by page and kind by kind', async () => {
  const { space, ids } = await searchOver({
    named: { title: 'Annual report', body: '' },
    older: 'ask Anna',
    newer: 'the annex',
  });
  await indexTexts(space, { person: { title: 'Bo', body: 'anna@example.org' } }, 'contact');
  expect(await ids('ann')).toEqual(['named', 'person', 'newer', 'older']);
  expect(await ids('ann', { offset: 1, limit: 2 })).toEqual(['person', 'newer']);
  expect(await ids('ann', { kind: 'contact' })).toEqual(['person']);
});

test.each([
  ['long', 50],
  ['large', 400],
])('a %s record matches across its passages, and shows the match', async (_size, sentenceCount) => {
  const filler = 'Nothing much happened that day. '.repeat(sentenceCount);
  const { snippets, space } = await searchOver({
    long: `Prologue. ${filler}The courier left. ${filler}The courier took the ferry. ${filler}Zebra`,
  });
  expect(await snippets('courier')).toEqual([expect.stringContaining('The [courier] left')]);
  expect(await snippets('ferry courier')).toEqual([
    expect.stringContaining('[courier] took the [ferry]'),
  ]);
  expect(await snippets('zebra ferry')).toEqual([expect.stringContaining('[ferry]')]);
  expect(await snippets('zebra prologue')).toEqual([expect.stringMatching(/^\[Prologue]/)]);
  expect((await retrieve(space.db, 'Who took the ferry?', 10))[0].passage).toContain('ferry');
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plainText, textBlocksOf } from '../plain-text';
import { parseMarkdown } from './parse';
import { serializeMarkdown } from './serialize';
import { serializeText } from './serialize-text';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const createText = (text, ...markTypes) => ({
  type: 'text',
  text,
  ...(markTypes.length > 0 && { marks: markTypes.map((type) => ({ type })) }),
});
const createParagraph = (...content) => ({ type: 'paragraph', content });
const roundTripMarkdown = (markdown) => serializeMarkdown(parseMarkdown(markdown)).trimEnd();

describe('parseMarkdown', () => {
  test('converts emphasis and paired HTML tags to marks', () => {
    expect(parseMarkdown('**a**\r\n<i>b</i>')).toEqual([
      createParagraph(createText('a', 'bold'), { type: 'hardBreak' }, createText('b', 'italic')),
    ]);
  });

  test('splits a list that mixes task items and bullet items', () => {
    const blockTypes = parseMarkdown('* [x] a\n* b').map((block) => block.type);
    expect(blockTypes).toEqual(['taskList', 'bulletList']);
  });

  test('uses the href as the text of an empty link', () => {
    expect(plainText(parseMarkdown('[](https://example.org)'))).toBe('https://example.org');
  });

  test.each([
    ['> ', 97],
    ['- ', 48],
  ])('parses "%s" nested %i times', (marker, depth) => {
    expect(plainText(parseMarkdown(`${marker.repeat(depth)}text`))).toContain('text');
  });

  test('rejects nesting that would drop text', () => {
    expect(() => parseMarkdown(`${'> '.repeat(5000)}text`)).toThrow('nested too deeply');
  });
});

describe('a round trip from Markdown', () => {
  test.each(
    Object.entries({
      marks: '**bold**, *italic*, ~~strike~~, <u>underline</u>, `code` and **a *b* `c`**',
      headings: '# One\n\n###### Six',
      lists: '- a\n  - b\n    1. c\n    2. d\n- e\n\n7. seven\n8. eight',
      tasks: '- [ ] open\n  - [x] done',
      quotes: '> one\n>\n> > two\n>\n> - three',
      code: '````js title="a"\n```\n\ttab\n````\n\n``a ` b``',
      'code in a list': '- ```\n  a\n  ```',
      tables: '| a | b |\n| :-- | --: |\n| `x\\|y` | one<br>two |',
      'a table row with excess cells': '| a |\n| - |\n| [[page|alias]] | more |',
      links: '[a **b**](/ü?a=1&b=2 "Title") <https://example.org> [c](<my file.md>)',
      images: '[![A map](maps/1.png "North")](/map) ![](data:image/png;base64,AAAA)',
      'front matter': '---\ntitle: x\ntags:\n  - a\n---\n\nText\n\n---\n\nMore',
      'tags and wiki links': '#books [[List#Top|see]] ![[a.png]] snake_case 2 * 3 ==x== R&D',
      footnotes: 'Claim[^1]\n\n[^1]: Source',
      'math blocks': '$$\na \\\\ b_1 * c_2 *\n$$',
      'link definitions': '[old]: https://example.org/old',
      HTML: '<script>alert(1)</script>\n\na <img src=x onerror=alert(1)> <!-- b --> </b>',
      'soft line breaks': 'one\ntwo',
    }),
  )('preserves %s', (_syntax, markdown) => {
    expect(roundTripMarkdown(markdown)).toBe(markdown);
  });

  test('inlines a reference link', () => {
    expect(roundTripMarkdown('[a][1]\n\n[1]: /b')).toBe('[a](/b)\n\n[1]: /b');
  });

  test('preserves every word between arbitrary syntax tokens', () => {
    const syntax =
      '# > - * ** _ ~~ ` ``` | |-| [ ] ]( ) ![ ]: [^ < > <b> </b> <!-- $$ --- \\ " 1. [x]';
    const whitespace = [' ', ' ', '\t', '\n', '\n', '\n\n'];
    const tokenArbitrary = fc.constantFrom(...syntax.split(' '), ...whitespace, 'WORD', 'WORD');
    const tokensArbitrary = fc.array(tokenArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.property(tokensArbitrary, (tokens) => {
      const source = tokens
        .map((token, index) => (token === 'WORD' ? `w${index}w` : token))
        .join('');
      const output = roundTripMarkdown(source);
      for (const word of source.match(/w\d+w/g) ?? []) expect(output).toContain(word);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('serializeMarkdown', () => {
  test.each([
    ['# not a heading', '\\# not a heading'],
    ['1. not a list', '1\\. not a list'],
    ['a *star* <img src=x>', 'a \\*star\\* \\<img src=x>'],
    ['C:\\Users, 5 * 3, a_b', 'C:\\Users, 5 * 3, a_b'],
  ])('escapes "%s" only if it would parse as syntax', (text, expected) => {
    expect(serializeMarkdown([createParagraph(createText(text))])).toBe(`${expected}\n`);
  });

  test('moves whitespace outside emphasis delimiters', () => {
    const paragraph = createParagraph(createText('a ', 'bold'), createText('b '));
    expect(serializeMarkdown([paragraph])).toBe('**a** b\n');
  });

  test('preserves the marks of every character in an arbitrary paragraph', () => {
    const listMarkedCharacters = (body) =>
      textBlocksOf(body)
        .flatMap((block) => block.content)
        .flatMap(({ text, marks = [] }) => {
          const markTypes = marks.map((mark) => mark.type).sort();
          return Array.from(text.replaceAll(' ', ''), (character) => ({ character, markTypes }));
        });
    const spanArbitrary = fc.record({
      text: fc.string({ unit: fc.constantFrom(...'ab1語 .*_~`#>-=[]()<&\\|!$'), minLength: 1 }),
      markTypes: fc.subarray(['bold', 'code', 'italic', 'strike', 'underline']),
    });
    const spansArbitrary = fc.uniqueArray(spanArbitrary, {
      maxLength: 4,
      selector: (span) => span.markTypes.join(),
    });
    const property = fc.property(spansArbitrary, (spans) => {
      const body = [
        createParagraph(...spans.map((span) => createText(span.text, ...span.markTypes))),
      ];
      const parsedBody = parseMarkdown(serializeMarkdown(body));
      expect(listMarkedCharacters(parsedBody)).toEqual(listMarkedCharacters(body));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['- [x] **Call**', '- [x] Call'],
  ['[Ana](tel:123)', 'Ana (tel:123)'],
  ['|a|b|\n|-|-|', 'a\tb'],
  ['![Map](m.png)', 'Map m.png'],
])('serializeText converts %j', (markdown, expected) => {
  expect(serializeText(parseMarkdown(markdown))).toBe(expected);
});

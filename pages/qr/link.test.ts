import { expect, test } from 'vitest';
import { parseLink } from './link';

test.each([
  ['HTTPS://Example.org/a', 'example.org'],
  ['https://bank.example@thief.example/', 'thief.example'],
  ['https://thief.example\\@bank.example/', 'thief.example'],
  ['https://\u0430pple.example/', 'xn--pple-43d.example'],
  ['http://0xC0000201:8080/', '192.0.2.1:8080'],
])('the host of %s is %s', (text, expectedHost) => {
  expect(parseLink(text).host).toBe(expectedHost);
});

test.each(['javascript:alert(1)', 'https://', 'https://example.org and more words'])(
  '%s is not a link',
  (text) => {
    expect(parseLink(text)).toBeNull();
  },
);

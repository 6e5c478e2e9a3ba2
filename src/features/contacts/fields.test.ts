import { expect, test } from 'vitest';
import { buildContactUri, checkField, formatFieldValue } from '.';
import { createField } from '../../../test/support/contacts';

test.each([
  ['tel', '+1 (555) 010-0100', 'tel:+15550100100'],
  ['tel', '+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['tel', '555 0100 ext. 12', 'tel:5550100,12'],
  ['tel', '1-800-FLOWERS', 'tel:18003569377'],
  ['tel', '555 0100 (evenings)', 'tel:5550100'],
  ['tel', '555 0100 (after 6pm)', 'tel:5550100'],
  ['tel', '٠٧٩ ١١١', 'tel:079111'],
  ['tel', '#31#555', 'tel:%2331%23555'],
  ['sms', '555 0100 x12', 'sms:5550100'],
  ['sms', '555?body=hello', 'sms:555'],
  ['mailto', 'Ada <ada+desk@example.org>', 'mailto:ada%2Bdesk@example.org'],
  ['mailto', 'a@example.org?bcc=b@example.org', 'mailto:a@example.org%3Fbcc%3Db%40example.org'],
])('builds the %s URI of "%s"', (scheme, recipient, expected) => {
  expect(buildContactUri(scheme, recipient)).toBe(expected);
});

test.each([
  ['BDAY', '1984-02-29', '29 February 1984'],
  ['BDAY', '--02-29', '29 February'],
  ['BDAY', '1985-02-29', '1985-02-29'],
  ['BDAY', 'circa 1800', 'circa 1800'],
  ['TEL', '1984-02-29', '1984-02-29'],
])('formats the %s value "%s" as "%s"', (type, value, expected) => {
  expect(formatFieldValue(createField(type, value), 'en-GB')).toBe(expected);
});

test('formats a date without a year in the Gregorian calendar', () => {
  expect(formatFieldValue(createField('BDAY', '--03-21'), 'en-GB-u-ca-persian')).toBe('21 March');
});

test.each([
  ['TEL', 'ask Bo', 'A phone number needs digits.'],
  ['EMAIL', 'ada.example.org', 'Enter an address such as name@example.org.'],
])('rejects the edited %s value "%s"', (type, value, expected) => {
  expect(checkField({ ...createField(type, value), edited: true })).toBe(expected);
});

test('does not validate an imported value that was not edited', () => {
  expect(checkField(createField('EMAIL', '/o=Exchange/cn=ada'))).toBeUndefined();
});

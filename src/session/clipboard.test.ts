import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { createFreshPhone } from '../../test/support/phone';
import { SECOND } from '../base/calendar';
import { createCopier } from './clipboard';

let phone;
let copyText;

beforeEach(async () => {
  phone = createFreshPhone();
  copyText = createCopier(phone.ports);
  await copyText('secret');
});

async function readClipboardAfter(seconds) {
  phone.advance(seconds * SECOND);
  await flushPromises();
  return phone.state.getState().clipboard;
}

test('clears the clipboard after 30 seconds, and not before', async () => {
  expect(await readClipboardAfter(29)).toBe('secret');
  expect(await readClipboardAfter(1)).toBe('');
});

test('does not clear text that another app copied later', async () => {
  phone.state.setState({ clipboard: 'unrelated' });
  expect(await readClipboardAfter(31)).toBe('unrelated');
});

test('a second copy restarts the timeout', async () => {
  await readClipboardAfter(20);
  await copyText('secret');
  expect(await readClipboardAfter(20)).toBe('secret');
  expect(await readClipboardAfter(10)).toBe('');
});

test('the text expires while the app is in the background', async () => {
  phone.setAppState('background');
  expect(await readClipboardAfter(31)).toBe('');
});

/** Ports whose effect the app cannot read back. On a phone the tester confirms it. */
import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';

export default defineContract('System', ['display', 'launcher', 'links', 'locale'], {
  async 'blocks and unblocks screen capture, idempotently'({ display }, context) {
    await display.blockCapture(true);
    await display.blockCapture(true);
    await context.promptTester('A screenshot and the app switcher must hide this text.', (phone) =>
      assertEqual(phone.state.getState().captureBlocked, true),
    );
    await display.blockCapture(false);
    await context.promptTester('A screenshot must show this text, and not name the app.', (phone) =>
      assertEqual(phone.state.getState().captureBlocked, false),
    );
  },

  async 'keeps the screen awake'({ display }, context) {
    context.addCleanup(() => display.keepAwake(false));
    await display.keepAwake(true);
    await context.promptTester('The screen must stay on past its usual timeout.', (phone) =>
      assertEqual(phone.state.getState().awake, true),
    );
  },

  async 'switches the launcher icon, idempotently and without a restart'({ launcher }, context) {
    for (const disguised of [true, false]) {
      await launcher.setDisguised(disguised);
      await launcher.setDisguised(disguised);
      const icon = disguised ? 'calculator' : 'toolbox';
      const instruction = `The app switcher and the home screen must show a ${icon}. Tap it.`;
      await context.promptTester(instruction, (phone) =>
        assertEqual(phone.state.getState().disguised, disguised),
      );
    }
  },

  async 'opens a URL in another app'({ links }, context) {
    await context.promptTester('A new e-mail opens next. Discard it, and come back.');
    assertEqual(await links.open('mailto:'), true);
    await context.promptTester('A new e-mail must have opened.', (phone) =>
      assertEqual(phone.state.getState().openedLink, 'mailto:'),
    );
  },

  'reports a valid locale'({ locale }, context) {
    context.logMessage(JSON.stringify(locale));
    assertEqual(Intl.getCanonicalLocales(locale.tag).length, 1);
    assertEqual(locale.decimalSeparator.length, 1);
    assertTrue(locale.firstWeekday >= 0 && locale.firstWeekday <= 6, 'firstWeekday is 0 to 6');
    assertTrue(
      locale.currency === null || /^[A-Z]{3}$/.test(locale.currency),
      'currency is null or an ISO 4217 code',
    );
  },
});

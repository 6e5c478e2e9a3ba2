import { assertEqual } from './assertions';
import { defineContract } from './contract';

const LONG_LIFETIME_MS = 600_000;

export default defineContract('Clipboard', ['clipboard'], {
  async 'holds the text written last'({ clipboard }) {
    await clipboard.write('first', LONG_LIFETIME_MS);
    await clipboard.write('sécond 😀', LONG_LIFETIME_MS);
    assertEqual(await clipboard.holds('first'), false);
    assertEqual(await clipboard.holds('sécond 😀'), true);
  },

  async 'clears the text'({ clipboard }) {
    await clipboard.write('secret', LONG_LIFETIME_MS);
    await clipboard.clear();
    assertEqual(await clipboard.holds('secret'), false);
  },

  async 'detects that another app replaced the text'({ clipboard }, context) {
    await clipboard.write('secret', LONG_LIFETIME_MS);
    await context.promptTester('Copy some text in another app, and come back.', (phone) =>
      phone.state.setState({ clipboard: 'other text' }),
    );
    assertEqual(await clipboard.holds('secret'), false);
  },

  async 'expires the text while the app is in the background'({ clipboard }, context) {
    await clipboard.write('secret', 10_000);
    await context.promptTester('Leave the app now, and come back after 30 seconds.', (phone) => {
      phone.setAppState('background');
      phone.advance(30_000);
      phone.setAppState('active');
    });
    assertEqual(await clipboard.holds('secret'), false);
  },
});

import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';

export default defineContract('Lifecycle', ['lifecycle'], {
  async 'reports app state changes to subscribed listeners only'({ lifecycle }, context) {
    const states: string[] = [];
    context.addCleanup(lifecycle.onChange((state) => states.push(state)));
    const unsubscribe = lifecycle.onChange(() => states.push('unsubscribed listener'));
    unsubscribe();
    await context.promptTester('Go to the home screen, and come back.', (phone) => {
      phone.setAppState('background');
      phone.setAppState('active');
    });
    assertEqual(
      states.filter((state) => state !== 'inactive'),
      ['background', 'active'],
    );
    assertEqual(lifecycle.state(), 'active');
  },

  async 'calls Back listeners newest first, until one returns true'({ lifecycle }, context) {
    const calledListeners: string[] = [];
    const returnValues = { oldest: true, middle: true, newest: false };
    for (const [name, returnValue] of Object.entries(returnValues)) {
      const unsubscribe = lifecycle.onBack(() => {
        calledListeners.push(name);
        return returnValue;
      });
      context.addCleanup(unsubscribe);
    }
    if (context.hasBackButton) {
      await context.promptTester('Press Back once.', (phone) =>
        assertTrue(phone.pressBack(), 'the press is consumed'),
      );
    }
    assertEqual(calledListeners, context.hasBackButton ? ['newest', 'middle'] : []);
  },
});

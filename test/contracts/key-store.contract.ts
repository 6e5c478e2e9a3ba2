import { defineContract } from './contract';
import { assertEqual } from './assertions';

const NAME = 'contract.item-1_a';

export default defineContract('Key store', ['keyStore'], {
  async 'keeps, replaces and removes an item'({ keyStore }, context) {
    context.addCleanup(() => keyStore.remove(NAME));
    await keyStore.set(NAME, 'first');
    assertEqual(await keyStore.get(NAME), 'first');
    await keyStore.set(NAME, 'second');
    assertEqual(await keyStore.get(NAME), 'second');
    await keyStore.remove(NAME);
    assertEqual(await keyStore.get(NAME), null);
  },

  async 'holds an item larger than any slot'({ keyStore }, context) {
    context.addCleanup(() => keyStore.remove(NAME));
    const value = '{"é+/=":0}'.repeat(400);
    await keyStore.set(NAME, value);
    assertEqual(await keyStore.get(NAME), value);
  },

  async 'has nothing under an unused name, and removes it without complaint'({ keyStore }) {
    await keyStore.remove('contract.unused');
    assertEqual(await keyStore.get('contract.unused'), null);
  },
});

import { defineContract } from './contract';
import { same } from './expect';

const NAME = 'contract.item-1_a';

export default defineContract('Key store', ['keyStore'], {
  async 'keeps, replaces and removes an item'({ keyStore }, bench) {
    bench.afterwards(() => keyStore.remove(NAME));
    await keyStore.set(NAME, 'first');
    same(await keyStore.get(NAME), 'first');
    await keyStore.set(NAME, 'second');
    same(await keyStore.get(NAME), 'second');
    await keyStore.remove(NAME);
    same(await keyStore.get(NAME), null);
  },

  async 'holds an item larger than any slot'({ keyStore }, bench) {
    bench.afterwards(() => keyStore.remove(NAME));
    const value = '{"é+/=":0}'.repeat(400);
    await keyStore.set(NAME, value);
    same(await keyStore.get(NAME), value);
  },

  async 'has nothing under an unused name, and removes it without complaint'({ keyStore }) {
    await keyStore.remove('contract.unused');
    same(await keyStore.get('contract.unused'), null);
  },
});

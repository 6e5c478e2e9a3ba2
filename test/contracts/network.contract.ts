import { assertTrue, waitUntil } from './assertions';
import { defineContract, type TestContext } from './contract';

const disableWifi = (context: TestContext) =>
  context.promptTester('Turn Wi-Fi off.', (phone) =>
    phone.state.setState({ connection: 'cellular' }),
  );

const enableWifi = (context: TestContext) =>
  context.promptTester('Join a Wi-Fi network.', (phone) =>
    phone.state.setState({ connection: 'wifi' }),
  );

export default defineContract('Network', ['network'], {
  async 'reports the loss of Wi-Fi'({ network }, context) {
    await enableWifi(context);
    let changeCount = 0;
    context.addCleanup(network.onChange(() => changeCount++));
    await disableWifi(context);
    await waitUntil(async () => (await network.wifiAddress()) === null, 'wifiAddress is null');
    assertTrue((await network.connection()) !== 'wifi', 'the connection is not Wi-Fi');
    await waitUntil(() => changeCount > 0, 'onChange fires');
  },

  async 'reports an IPv4 address on Wi-Fi'({ network }, context) {
    await enableWifi(context);
    await waitUntil(async () => (await network.connection()) === 'wifi', 'Wi-Fi connects');
    const address = (await network.wifiAddress()) ?? '';
    assertTrue(/^(\d+\.){3}\d+$/.test(address), `"${address}" is an IPv4 address`);
  },
});

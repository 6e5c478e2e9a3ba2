import { describe, test } from 'vitest';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { tempFolder } from '../support/phone';
import { runContractTest } from './contract';
import { sendTcpRequest } from './node-tcp-client';

const contracts = import.meta.glob('./*.contract.ts', { eager: true, import: 'default' });
const { ports: nodePorts } = createNodePhone('build/contracts');

for (const { name, ports, tests } of Object.values(contracts)) {
  if (!ports.every((port) => port in nodePorts)) continue;

  describe(name, () => {
    test.each(Object.entries(tests))('%s', async (_title, contractTest) => {
      const phone = createNodePhone(tempFolder(), {
        frozenAt: Date.now(),
        state: { timeZone: 'UTC' },
      });
      await runContractTest(contractTest, phone.ports, {
        advanceTime: async (milliseconds) => phone.advance(milliseconds),
        promptTester: async (_instruction, simulate) => simulate?.(phone),
        sendTcpRequest,
        hasBackButton: true,
        logMessage() {},
      });
    });
  });
}

import { describe, test } from 'vitest';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { freshPhone } from '../support/phone';
import { runCheck } from './contract';

const contracts = import.meta.glob('./*.contract.ts', { eager: true, import: 'default' });
const { ports: standIns } = createNodePhone('build/contracts');

for (const { name, ports, checks } of Object.values(contracts)) {
  if (!ports.every((port) => port in standIns)) continue;

  describe(name, () => {
    test.each(Object.entries(checks))('%s', async (_title, check) => {
      const phone = freshPhone();
      await runCheck(check, phone.ports, {
        pass: async (milliseconds) => phone.advance(milliseconds),
        ask: async (_instruction, act) => act?.(phone),
        note() {},
      });
    });
  });
}

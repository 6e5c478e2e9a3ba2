import type { SpaceKey } from '../../../src/crypto/slot';
import { openSession } from '../../../src/session/session';
import { createSpace, findSpace } from '../../../src/storage/slots';
import { nodePorts } from '../../host/services';
import { createSimulation, type SimulationOptions } from '../simulation';
import { simulateAlarms } from '../simulation/alarms';
import { nodeCipher } from './cipher';
import { nodeImages } from './images';

/** A phone with no screen, on which tests, benchmarks and scripts run the app's rules. */
export function createNodePhone(dataFolder: string, options?: SimulationOptions) {
  const simulation = createSimulation(options);
  const notifications = simulateAlarms(simulation);
  const ports = {
    ...simulation.ports,
    ...nodePorts(dataFolder),
    alarms: notifications.alarms,
    cipher: nodeCipher,
    images: nodeImages,
  };

  async function open(key: SpaceKey | null) {
    if (!key) throw new Error('Wrong PIN');
    const session = await openSession(ports, key);
    return {
      ...session,
      vault: { space: session.space, loopback: session.loopback, images: ports.images },
    };
  }

  return {
    ...simulation,
    dataFolder,
    notifications,
    ports,
    setUp: async (pin: string) => open(await createSpace(ports, pin)),
    unlock: async (pin: string) => open(await findSpace(ports, pin)),
  };
}

import type { Device } from '../../device';
import type { Session } from '../../session/session';
import type { Vault } from '../vault';
import { createEngines, type Engines } from './engines';

/** The dependencies of the scanner, QR and translation functions. */
export interface Tools extends Vault {
  engines: Engines;
}

/** Returns the one instance of `session`, whose engines close when the app locks. */
export const getTools = (session: Session, { images }: Pick<Device, 'images'>): Tools =>
  session.single(getTools, () => {
    const { space, loopback } = session;
    const engines = createEngines(space.clock);
    session.beforeClose(engines.close);
    return { space, loopback, images, engines };
  });

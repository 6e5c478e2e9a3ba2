import type { AssistantPorts } from '../../../src/device/assistant';
import type { Host } from '../../host/connection';
import type { Simulation } from '../simulation';

/** The host's ports, with a download that the panel's Network setting can cut off. */
export function assistantPorts({ assistant }: Host, { state }: Simulation): AssistantPorts {
  const { offer, open } = assistant.modelSource;
  return {
    inference: assistant.inference,
    modelSource: {
      offer,
      open: (...range) =>
        state.getState().connection === 'none'
          ? Promise.reject(new Error('There is no network'))
          : open(...range),
    },
  };
}

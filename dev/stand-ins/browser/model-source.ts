import type { ModelSource } from '../../../src/device/model-source';
import type { Simulation } from '../simulation';

/** Wraps the host's model source, so that `open` rejects while the simulated phone is offline. */
export const createModelSource = (
  { offer, open }: ModelSource,
  state: Simulation['state'],
): ModelSource => ({
  offer,
  open: (...range) =>
    state.getState().connection === 'none'
      ? Promise.reject(new Error('The simulated network connection is "none"'))
      : open(...range),
});

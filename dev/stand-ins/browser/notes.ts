import type { NotesPorts } from '../../../src/device/notes';
import type { Simulation } from '../simulation';

export const notesPorts: (simulation: Simulation) => NotesPorts = () => ({});

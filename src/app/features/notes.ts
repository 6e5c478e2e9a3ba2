import { noteSearch } from '../../features/notes';
import type { Feature } from '../feature';

export const notes: Feature = { search: noteSearch };

import { reminderSearch } from '../../features/reminders';
import type { Feature } from '../feature';

export const reminders: Feature = { search: reminderSearch };

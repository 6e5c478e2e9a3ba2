import type { Tracked } from './connection';

export const assistantHost = (tracked: Tracked) => ({ name: tracked.name });

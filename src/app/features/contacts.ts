import type { Feature } from '../feature';

export const contacts: Feature = {};

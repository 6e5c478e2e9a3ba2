import type { Feature } from '../feature';

export const notes: Feature = {};

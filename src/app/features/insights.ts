import type { Feature } from '../feature';

export const insights: Feature = {};

import type { Feature } from '../feature';

export const about: Feature = {};

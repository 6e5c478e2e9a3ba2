import type { Feature } from '../feature';

export const hints: Feature = {};

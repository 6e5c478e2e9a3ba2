import type { Feature } from '../feature';

export const protection: Feature = {};

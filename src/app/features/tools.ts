import type { Feature } from '../feature';

export const tools: Feature = {};

import type { Feature } from '../feature';

export const assistant: Feature = {};

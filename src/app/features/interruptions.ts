import type { Feature } from '../feature';
import { InterruptionBanners } from '../InterruptionBanners';

export const interruptions: Feature = { HomeBanner: InterruptionBanners };

import { AboutScreen } from '../../features/about/screens/AboutScreen';
import type { Feature } from '../feature';

export const about: Feature = { screens: { About: AboutScreen } };

import { SearchCard } from '../../features/search/screens/SearchCard';
import { SearchScreen } from '../../features/search/screens/SearchScreen';
import '../../features/search/screens/routes';
import type { Feature } from '../feature';

export const search: Feature = { screens: { Search: SearchScreen }, HomeCard: SearchCard };

import { IndexRebuilder } from '../../features/search/screens/IndexRebuilder';
import { SearchCard } from '../../features/search/screens/SearchCard';
import { SearchScreen } from '../../features/search/screens/SearchScreen';
import type { Feature } from '../feature';

export const search: Feature = {
  screens: { Search: SearchScreen },
  Resident: IndexRebuilder,
  HomeBanner: SearchCard,
};

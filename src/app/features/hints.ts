import KeyRound from 'lucide-react-native/icons/key-round';
import { hintSearch, hintTrash } from '../../features/hints';
import { HintScreen } from '../../features/hints/screens/HintScreen';
import { HintsScreen } from '../../features/hints/screens/HintsScreen';
import { GeneratorScreen } from '../../features/hints/screens/GeneratorScreen';
import type { Feature } from '../feature';

export const hints: Feature = {
  screens: { Hints: HintsScreen, Hint: HintScreen, Generator: GeneratorScreen },
  tile: { route: 'Hints', icon: KeyRound, tint: 'orange' },
  trash: { source: hintTrash, icon: KeyRound },
  search: hintSearch,
};

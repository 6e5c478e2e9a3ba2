import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { TransferScreen } from '../../features/transfer/screens/TransferScreen';
import type { Feature } from '../feature';

export const transfer: Feature = {
  screens: { Transfer: TransferScreen },
  tile: { route: 'Transfer', icon: ArrowLeftRight, tint: 'cyan' },
};

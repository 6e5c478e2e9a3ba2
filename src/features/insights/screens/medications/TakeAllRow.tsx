import CheckCheck from 'lucide-react-native/icons/check-check';
import { ListRow } from '../../../../ui';
import type { Dose } from '../../doses';
import type { DoseLog } from './useDoseLog';

export function TakeAllRow({ doses, log }: { doses: Dose[]; log: DoseLog }) {
  const title = doses.every(({ status }) => status === 'due')
    ? `Take the ${doses.length} doses due now`
    : `Log ${doses.length} missed doses as taken on time`;
  return (
    <ListRow icon={CheckCheck} tone="accent" title={title} onPress={() => log.takeDoses(doses)} />
  );
}

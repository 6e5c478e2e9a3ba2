import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { formatSize } from '../../../base/format';
import { useAppNavigation } from '../../../shell/routes';
import { ListRow, Section } from '../../../ui';
import { useModelActions } from './useModelActions';
import { useModelState } from './useAssistant';

export function ModelSettings() {
  const navigation = useAppNavigation();
  const { bytesDone, bytesTotal } = useModelState();
  const { deleteModel } = useModelActions();
  return (
    <Section title="Assistant">
      {bytesDone > 0 ? (
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete model"
          detail={`${formatSize(bytesDone)} on this phone${bytesDone < bytesTotal ? ' so far' : ''}`}
          onPress={deleteModel}
        />
      ) : (
        <ListRow
          icon={Sparkles}
          title="Get a model"
          detail="There is none on this phone"
          onPress={() => navigation.navigate('Assistant')}
        />
      )}
    </Section>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useLive } from '../../../shell/live';
import {
  Button,
  Icon,
  IconButton,
  radius,
  Row,
  Screen,
  Text,
  useTheme,
  type Action,
} from '../../../ui';
import type { Target } from '../entry';
import { listProfiles } from '../profiles';

interface RecordFormProps {
  /** As in "New expense". */
  noun: string;
  target: Target;
  onSave: Action;
  onDelete: (id: string) => unknown;
  children: ReactNode;
}

/** The frame of every form here. Whose record it is stays in view while the fields scroll. */
export function RecordForm({ noun, target, onSave, onDelete, children }: RecordFormProps) {
  const { id, profileId } = target;
  const { color } = useTheme();
  const owner = useLive(listProfiles)?.find((profile) => profile.id === profileId);
  return (
    <Screen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      actions={id ? <IconButton label="Delete" icon={Trash} onPress={() => onDelete(id)} /> : null}
      top={
        <Row
          gap="sm"
          padding="md"
          style={{ backgroundColor: color.accentSoft, borderRadius: radius.md }}
        >
          <Icon glyph={UserRound} tone="accent" size={20} />
          <Text variant="label" numberOfLines={1}>
            {owner && `For ${owner.name}`}
          </Text>
        </Row>
      }
      footer={<Button label="Save" onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}

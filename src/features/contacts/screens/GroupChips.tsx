import { xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { listGroups } from '..';
import { useLive } from '../../../shell/live';
import { Chip, Field, Row, spacing } from '../../../ui';
import { useGroupNamePrompt } from './useGroupNamePrompt';

interface GroupChipsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A multi-select of contact groups. A group created here is selected at once. */
export function GroupChips({ selectedIds, onChange }: GroupChipsProps) {
  const groups = useLive(listGroups);
  const promptGroupName = useGroupNamePrompt();
  const toggleGroup = (id: string) => onChange(xor(selectedIds, [id]));

  async function createGroup() {
    const group = await promptGroupName();
    if (group) toggleGroup(group.id);
  }

  return (
    <Field label="Groups">
      <Row wrap style={{ columnGap: spacing.sm }}>
        {groups?.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={selectedIds.includes(id)}
            onPress={() => toggleGroup(id)}
          />
        ))}
        <Chip label="New group" icon={Plus} onPress={createGroup} />
      </Row>
    </Field>
  );
}

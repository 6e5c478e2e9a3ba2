import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, IconButton, Screen, type Action } from '../../../ui';
import type { Target } from '../entry';
import { OwnerBanner } from './OwnerBanner';

interface RecordFormProps {
  /** As in "New expense". */
  noun: string;
  target: Target;
  onSave: Action;
  onDelete: (id: string) => unknown;
  children: ReactNode;
}

/** The layout of every Insights form. The profile name stays visible while the fields scroll. */
export function RecordForm({ noun, target, onSave, onDelete, children }: RecordFormProps) {
  const { id, profileId } = target;
  return (
    <Screen
      title={`${id ? 'Edit' : 'New'} ${noun}`}
      actions={id ? <IconButton label="Delete" icon={Trash} onPress={() => onDelete(id)} /> : null}
      top={<OwnerBanner profileId={profileId} />}
      footer={<Button label="Save" onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}

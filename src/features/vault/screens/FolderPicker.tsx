import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderIcon from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { findFolder, listFolders } from '..';
import { useLive } from '../../../shell/live';
import type { Services } from '../../../shell/services';
import { useRevealed } from '../../../shell/session';
import type { Space } from '../../../storage/space';
import { Button, IconBadge, ListRow, Section, Sheet, useDialogs } from '../../../ui';
import { useRevealCommand } from './RevealButton';
import { useNewFolder } from './useNewFolder';

type Place = Awaited<ReturnType<Services['pickVaultFolder']>>;

const TOP_LEVEL = { id: null, parentId: null, name: 'Vault', hidden: false };

const readPlace = async (space: Space, id: string | null, revealed: boolean) => {
  const here = (id === null ? null : await findFolder(space, id, revealed)) ?? TOP_LEVEL;
  return { here, inside: await listFolders(space, here.id, revealed) };
};

function FolderPicker({ title, close }: { title: string; close: (place: Place) => void }) {
  const [id, setId] = useState<string | null>(null);
  const { here, inside } = useLive(readPlace, id, useRevealed()) ?? { here: TOP_LEVEL, inside: [] };
  const reveal = useRevealCommand();
  const commands = [...useNewFolder(here.id, setId), ...(here.id === null ? [reveal] : [])];

  return (
    <Sheet
      title={title}
      message={`To: ${here.name}`}
      buttons={
        <>
          <Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />
          <Button
            grow
            label="Choose this folder"
            disabled={here.id !== id}
            onPress={() => close(here)}
          />
        </>
      }
    >
      {(here.id !== null || inside.length > 0) && (
        <Section>
          {here.id !== null && (
            <ListRow
              icon={CornerLeftUp}
              title="Up one level"
              onPress={() => setId(here.parentId)}
            />
          )}
          {inside.map((folder) => (
            <ListRow
              key={folder.id}
              leading={
                <IconBadge
                  glyph={folder.hidden ? EyeOff : FolderIcon}
                  tint={folder.hidden ? 'purple' : 'teal'}
                  size={32}
                />
              }
              title={folder.name}
              lines={1}
              onPress={() => setId(folder.id)}
            />
          ))}
        </Section>
      )}
      <Section>
        {commands.map(({ label, icon, onPress }) => (
          <ListRow key={label} icon={icon} title={label} tone="accent" onPress={onPress} />
        ))}
      </Section>
    </Sheet>
  );
}

export function usePickFolder(): Services['pickVaultFolder'] {
  const dialogs = useDialogs();
  return (title) => dialogs.open<Place>((close) => <FolderPicker title={title} close={close} />);
}

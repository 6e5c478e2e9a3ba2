import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderIcon from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { browseFolder, ROOT_FOLDER, type Destination } from '..';
import { useLive } from '../../../shell/live';
import type { Services } from '../../../shell/services';
import { useRevealed } from '../../../shell/session';
import { Button, IconBadge, ListRow, Section, Sheet, useDialogs } from '../../../ui';
import { useRevealCommand } from './RevealButton';
import { useNewFolder } from './useNewFolder';

function FolderPicker({
  title,
  close,
}: {
  title: string;
  close: (folder: Destination | null) => void;
}) {
  const [id, setId] = useState<string | null>(null);
  const { folder: currentFolder = ROOT_FOLDER, subfolders = [] } =
    useLive(browseFolder, id, useRevealed()) ?? {};
  const reveal = useRevealCommand();
  const commands = [
    ...useNewFolder(currentFolder.id, setId),
    ...(currentFolder.id === null ? [reveal] : []),
  ];

  return (
    <Sheet
      title={title}
      message={`To: ${currentFolder.name}`}
      buttons={
        <>
          <Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />
          <Button
            grow
            label="Choose this folder"
            disabled={currentFolder.id !== id}
            onPress={() => close(currentFolder)}
          />
        </>
      }
    >
      {(currentFolder.id !== null || subfolders.length > 0) && (
        <Section>
          {currentFolder.id !== null && (
            <ListRow
              icon={CornerLeftUp}
              title="Up one level"
              onPress={() => setId(currentFolder.parentId)}
            />
          )}
          {subfolders.map((folder) => (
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
  return (title) =>
    dialogs.open<Destination | null>((close) => <FolderPicker title={title} close={close} />);
}

import { findFolder, isConcealed } from '..';
import { useLeaveWhen } from '../../../shell/leaving';
import { useLive } from '../../../shell/live';
import type { ScreenProps } from '../../../shell/routes';
import { useRevealed } from '../../../shell/session';
import { Screen } from '../../../ui';
import { FolderView } from './FolderView';

function InnerFolder({ id }: { id: string }) {
  const revealed = useRevealed();
  const folder = useLive(findFolder, id, revealed);
  useLeaveWhen(folder === null);
  return folder && !isConcealed(folder, revealed) ? (
    <FolderView folder={folder} />
  ) : (
    <Screen title="" />
  );
}

export function VaultScreen({ route }: ScreenProps<'Vault'>) {
  return route.params ? <InnerFolder id={route.params.folderId} /> : <FolderView folder={null} />;
}

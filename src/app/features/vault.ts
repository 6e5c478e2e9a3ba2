import File from 'lucide-react-native/icons/file';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { fileSearch, fileTrash } from '../../features/vault';
import { CameraScreen } from '../../features/vault/screens/CameraScreen';
import { Importer } from '../../features/vault/screens/importing';
import { UnfinishedImport } from '../../features/vault/screens/UnfinishedImport';
import { VaultScreen } from '../../features/vault/screens/VaultScreen';
import { ViewerScreen } from '../../features/vault/screens/viewer/ViewerScreen';
import type { Feature } from '../feature';

export const vault: Feature = {
  screens: { Vault: VaultScreen, VaultCamera: CameraScreen, Viewer: ViewerScreen },
  tile: { route: 'Vault', icon: FolderLock, tint: 'teal' },
  HomeBanner: UnfinishedImport,
  Resident: Importer,
  trash: { source: fileTrash, icon: File },
  search: fileSearch,
  start: ({ pickers }) => void pickers.sweep().catch(() => undefined),
};

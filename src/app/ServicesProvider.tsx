import type { ReactNode } from 'react';
import { useConfirmPin } from '../features/lock/screens/useConfirmPin';
import { useAskExportMode } from '../features/vault/screens/exporting';
import { usePickFiles } from '../features/vault/screens/FilePicker';
import { usePickFolder } from '../features/vault/screens/FolderPicker';
import { ServicesContext, type Services } from '../shell/services';
import { partsOf } from './features';

export function ServicesProvider({ children }: { children: ReactNode }) {
  const services: Services = {
    confirmPin: useConfirmPin(),
    pickVaultFiles: usePickFiles(),
    pickVaultFolder: usePickFolder(),
    askExportMode: useAskExportMode(),
    searchSources: partsOf('search'),
  };
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

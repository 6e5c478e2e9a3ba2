import type { ReactNode } from 'react';
import { LockActor } from '../features/lock/screens/lock-actor';
import { useConfirmPin } from '../features/lock/screens/useConfirmPin';
import { useAskExportMode } from '../features/vault/screens/exporting';
import { usePickFiles } from '../features/vault/screens/FilePicker';
import { usePickFolder } from '../features/vault/screens/FolderPicker';
import { ServicesContext, type Services } from '../shell/services';
import { partsOf } from './features';

export function ServicesProvider({ children }: { children: ReactNode }) {
  const actor = LockActor.useActorRef();
  const services: Services = {
    lock: () => actor.send({ type: 'lock' }),
    confirmPin: useConfirmPin(),
    pickVaultFiles: usePickFiles(),
    pickVaultFolder: usePickFolder(),
    askExportMode: useAskExportMode(),
    searchSources: partsOf('search'),
  };
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

import { mendInstall } from '../../features/lock';
import { IntruderCollector, UnfinishedSetup } from '../../features/lock/screens/arrival';
import { IntruderLogScreen } from '../../features/lock/screens/settings/IntruderLogScreen';
import { ProtectionScreen } from '../../features/lock/screens/settings/ProtectionScreen';
import { SecuritySettings } from '../../features/lock/screens/settings/SecuritySettings';
import type { Feature } from '../feature';

export const protection: Feature = {
  screens: { IntruderLog: IntruderLogScreen, Protection: ProtectionScreen },
  HomeBanner: UnfinishedSetup,
  SettingsSection: SecuritySettings,
  Resident: IntruderCollector,
  start: (device) => void mendInstall(device),
};

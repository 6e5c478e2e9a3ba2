import Sparkles from 'lucide-react-native/icons/sparkles';
import { AssistantScreen } from '../../features/assistant/screens/AssistantScreen';
import { DownloadNotice } from '../../features/assistant/screens/ModelProgress';
import { ModelSettings } from '../../features/assistant/screens/ModelSettings';
import { ModelResident } from '../../features/assistant/screens/useModelActions';
import type { Feature } from '../feature';

export const assistant: Feature = {
  screens: { Assistant: AssistantScreen },
  tile: { route: 'Assistant', icon: Sparkles, tint: 'purple' },
  HomeBanner: DownloadNotice,
  SettingsSection: ModelSettings,
  Resident: ModelResident,
};

import Toolbox from 'lucide-react-native/icons/toolbox';
import {
  LanguagePacksScreen,
  LanguageSettings,
} from '../../features/tools/screens/LanguagePacksScreen';
import { QrScreen } from '../../features/tools/screens/qr/QrScreen';
import { CropScreen } from '../../features/tools/screens/scanner/CropScreen';
import { PageScreen } from '../../features/tools/screens/scanner/PageScreen';
import { SaveScreen } from '../../features/tools/screens/scanner/SaveScreen';
import { ScanCameraScreen } from '../../features/tools/screens/scanner/ScanCameraScreen';
import { ScannerScreen } from '../../features/tools/screens/scanner/ScannerScreen';
import { ToolsResident } from '../../features/tools/screens/ToolsResident';
import { ToolsScreen } from '../../features/tools/screens/ToolsScreen';
import { TranslateScreen } from '../../features/tools/screens/translate/TranslateScreen';
import type { Feature } from '../feature';

export const tools: Feature = {
  screens: {
    Tools: ToolsScreen,
    Scanner: ScannerScreen,
    ScanCamera: ScanCameraScreen,
    ScanPage: PageScreen,
    ScanCrop: CropScreen,
    ScanSave: SaveScreen,
    Qr: QrScreen,
    Translate: TranslateScreen,
    LanguagePacks: LanguagePacksScreen,
  },
  tile: { route: 'Tools', icon: Toolbox, tint: 'pink' },
  SettingsSection: LanguageSettings,
  Resident: ToolsResident,
};

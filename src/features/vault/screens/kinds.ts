import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import type { VaultItem } from '..';
import type { Glyph, Tint } from '../../../ui';

export const KINDS: Record<VaultItem['kind'], { icon: Glyph; tint: Tint }> = {
  photo: { icon: Image, tint: 'blue' },
  video: { icon: Film, tint: 'orange' },
  pdf: { icon: FileText, tint: 'red' },
  file: { icon: File, tint: 'grey' },
};

import UserRound from 'lucide-react-native/icons/user-round';
import { Text } from 'react-native';
import type { Glyph } from './Icon';
import { Center } from './layout';
import { radius, useTheme, type Tint } from './theme';

const TINTS: Tint[] = ['blue', 'teal', 'purple', 'orange', 'green', 'pink', 'cyan'];
const MAX_HASHED_LENGTH = 40;

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /^\p{L}\p{M}*/u.exec(word)?.[0] ?? []);
  const [first = '', ...others] = letters;
  // In a script without letter case, two initials would read as a word.
  const hasLetterCase = first.toLowerCase() !== first.toUpperCase();
  return hasLetterCase ? (first + (others.at(-1) ?? '')).toUpperCase() : first;
}

function selectTint(name: string): Tint {
  const characters = Array.from(name.slice(0, MAX_HASHED_LENGTH));
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TINTS[hash % TINTS.length] ?? 'grey';
}

interface MonogramProps {
  name: string;
  size?: number;
  /** Rendered when no word of `name` starts with a letter. */
  fallbackIcon?: Glyph;
}

/** The initials of `name` in a circle whose tint is derived from `name`. */
export function Monogram({
  name,
  size = 40,
  fallbackIcon: FallbackIcon = UserRound,
}: MonogramProps) {
  const { strong, soft } = useTheme().tint[selectTint(name)];
  const initials = getInitials(name);
  return (
    <Center
      aria-hidden
      style={{
        flexGrow: 0,
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: soft,
      }}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={{ color: strong, fontSize: size * 0.38, fontWeight: '600' }}
        >
          {initials}
        </Text>
      ) : (
        <FallbackIcon color={strong} size={size / 2} />
      )}
    </Center>
  );
}

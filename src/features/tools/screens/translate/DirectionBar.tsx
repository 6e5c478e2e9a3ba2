import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { LANGUAGES, saveLanguageSettings, type Direction } from '../..';
import { useSpace } from '../../../../shell/session';
import {
  BAR_MAX_FONT_SCALE,
  Icon,
  IconButton,
  radius,
  Row,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useDialogs,
  useTheme,
  type Action,
} from '../../../../ui';
import type { LanguageState } from '../useTools';

function LanguageButton({ side, languages }: { side: keyof Direction; languages: LanguageState }) {
  const { color } = useTheme();
  const space = useSpace();
  const dialogs = useDialogs();
  const selected = languages[side];
  const oppositeSide = side === 'from' ? 'to' : 'from';

  async function selectLanguage() {
    const options = languages.enabledLanguages.map((value) => {
      const { name, nativeName } = LANGUAGES[value];
      return { value, label: name === nativeName ? name : `${name} · ${nativeName}` };
    });
    const language = await dialogs.choose({ title: `Translate ${side}`, options, selected });
    if (!language) return;
    // Selecting the language of the opposite side swaps the two.
    const opposite = language === languages[oppositeSide] ? selected : languages[oppositeSide];
    await saveLanguageSettings(space, { [side]: language, [oppositeSide]: opposite });
  }

  return (
    <Touchable
      aria-label={`Translate ${side} ${LANGUAGES[selected].name}`}
      onPress={selectLanguage}
      style={[styles.button, { backgroundColor: color.surface }]}
    >
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {LANGUAGES[selected].name}
      </Text>
      <Icon glyph={ChevronDown} tone="muted" size={16} />
    </Touchable>
  );
}

export function DirectionBar({ languages, onSwap }: { languages: LanguageState; onSwap: Action }) {
  return (
    <Row>
      <LanguageButton side="from" languages={languages} />
      <IconButton label="Swap languages" icon={ArrowLeftRight} tone="accent" onPress={onSwap} />
      <LanguageButton side="to" languages={languages} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
});

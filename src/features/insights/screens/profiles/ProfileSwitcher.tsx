import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLive } from '../../../../shell/live';
import { useSpace } from '../../../../shell/session';
import {
  Icon,
  radius,
  Row,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useDialogs,
  useTheme,
} from '../../../../ui';
import { activeProfile, listProfiles, saveProfile, switchProfile } from '../../profiles';

/** Asks for a name, and switches to the new profile. */
export function useAddProfile() {
  const space = useSpace();
  const dialogs = useDialogs();
  return () =>
    dialogs.prompt({
      title: 'New profile',
      message: 'Each profile has its own expenses, readings, medications and habits.',
      label: 'Name',
      action: 'Add',
      save: async (name) => switchProfile(space, await saveProfile(space, name)),
    });
}

const ADD = 'add';
/** In a narrower window the icon would truncate the screen's title. */
const MIN_WIDTH_FOR_ICON = 390;

export function ProfileSwitcher() {
  const space = useSpace();
  const dialogs = useDialogs();
  const { color } = useTheme();
  const { width } = useWindowDimensions();
  const addProfile = useAddProfile();
  const active = useLive(activeProfile);
  if (!active) return null;

  async function choose(selected: string) {
    const all = await listProfiles(space);
    const chosen = await dialogs.choose({
      title: 'Profile',
      selected,
      options: [
        ...all.map(({ id, name }) => ({ value: id, label: name, icon: UserRound })),
        { value: ADD, label: 'Add profile', icon: UserRoundPlus },
      ],
    });
    if (chosen) await (chosen === ADD ? addProfile() : switchProfile(space, chosen));
  }

  return (
    <Touchable
      aria-label={`Profile: ${active.name}`}
      onPress={() => choose(active.id)}
      style={[styles.target, { maxWidth: width * 0.36 }]}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: color.accentSoft }]}>
        {width >= MIN_WIDTH_FOR_ICON && <Icon glyph={UserRound} tone="accent" size={16} />}
        <Text variant="label" tone="accent" numberOfLines={1}>
          {active.name}
        </Text>
        <Icon glyph={ChevronDown} tone="accent" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingEnd: spacing.sm },
  chip: { padding: spacing.sm, paddingStart: spacing.md, borderRadius: radius.full },
});

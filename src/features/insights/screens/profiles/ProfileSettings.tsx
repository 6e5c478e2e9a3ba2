import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { counted } from '../../../../base/format';
import { useLive } from '../../../../shell/live';
import { useSpace } from '../../../../shell/session';
import { IconButton, ListRow, Section, useDialogs } from '../../../../ui';
import {
  deleteProfile,
  listProfiles,
  profileContents,
  saveProfile,
  type Profile,
} from '../../profiles';
import { useAddProfile } from './ProfileSwitcher';

export function ProfileSettings() {
  const space = useSpace();
  const dialogs = useDialogs();
  const addProfile = useAddProfile();
  const profiles = useLive(listProfiles);

  const rename = ({ id, name }: Profile) =>
    dialogs.prompt({
      title: 'Rename profile',
      label: 'Name',
      initial: name,
      action: 'Rename',
      save: (typed) => saveProfile(space, typed, id),
    });

  async function remove({ id, name }: Profile) {
    const { expenses, readings, medications, doses, habits } = await profileContents(space, id);
    const contents = [
      counted(expenses, 'expense'),
      counted(readings, 'reading'),
      counted(medications, 'medication'),
      counted(doses, 'logged dose'),
    ].join(', ');
    const sure = await dialogs.confirm({
      title: `Delete the profile “${name}”?`,
      message: `With it go ${contents} and ${counted(habits, 'habit')}. Its doses will no longer ring. This cannot be undone.`,
      action: 'Delete profile',
      destructive: true,
    });
    if (sure) await deleteProfile(space, id);
  }

  return (
    <Section title="Profiles">
      {profiles?.map((profile) => (
        <ListRow
          key={profile.id}
          icon={UserRound}
          title={profile.name}
          detail={profile.isSelf && 'Your own profile'}
          lines={2}
          actions={
            <>
              {!profile.isSelf && (
                <IconButton
                  label={`Delete ${profile.name}`}
                  icon={Trash}
                  tone="muted"
                  onPress={() => remove(profile)}
                />
              )}
              <IconButton
                label={`Rename ${profile.name}`}
                icon={Pencil}
                tone="muted"
                onPress={() => rename(profile)}
              />
            </>
          }
        />
      ))}
      <ListRow icon={UserRoundPlus} title="Add profile" tone="accent" onPress={addProfile} />
    </Section>
  );
}

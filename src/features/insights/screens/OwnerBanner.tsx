import UserRound from 'lucide-react-native/icons/user-round';
import { useLive } from '../../../shell/live';
import { Icon, radius, Row, Text, useTheme } from '../../../ui';
import { listProfiles } from '../profiles';

/** Names the profile whose records a screen changes. */
export function OwnerBanner({ profileId }: { profileId: string }) {
  const { color } = useTheme();
  const owner = useLive(listProfiles)?.find((profile) => profile.id === profileId);
  return (
    <Row
      gap="sm"
      padding="md"
      style={{ backgroundColor: color.accentSoft, borderRadius: radius.md }}
    >
      <Icon glyph={UserRound} tone="accent" size={20} />
      <Text variant="label" numberOfLines={1}>
        {owner && `For ${owner.name}`}
      </Text>
    </Row>
  );
}

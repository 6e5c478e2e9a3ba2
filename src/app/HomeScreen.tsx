import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../shell/routes';
import { useServices } from '../shell/services';
import {
  IconBadge,
  IconButton,
  radius,
  Row,
  Screen,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../ui';
import type { Tile } from './feature';
import { partsOf } from './features';
import { Parts } from './Parts';

const TILES: Tile[] = [...partsOf('tile'), { route: 'Settings', icon: Settings, tint: 'grey' }];

export function HomeScreen() {
  const { color } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { lock } = useServices();
  const room = width / fontScale;

  return (
    <Screen
      title="Home"
      actions={
        <>
          <Parts name="HomeAction" />
          <IconButton label="Lock" icon={Lock} onPress={lock} />
        </>
      }
    >
      <Parts name="HomeCard" />
      <Row wrap gap="md">
        {TILES.map(({ route, icon, tint }) => (
          <Touchable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={[
              styles.tile,
              { backgroundColor: color.surface },
              room < 260 ? styles.wide : room < 375 && styles.stacked,
            ]}
          >
            <IconBadge glyph={icon} tint={tint} size={44} />
            <Text variant="strong">{route}</Text>
          </Touchable>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 84,
    padding: spacing.md,
    borderRadius: radius.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  wide: { flexBasis: '100%' },
});

import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PendingLoadsContext } from '../shell/pending-loads';
import { useAppNavigation } from '../shell/routes';
import { IconBadge, radius, Row, Screen, spacing, Text, Touchable, useTheme } from '../ui';
import type { Tile } from './feature';
import { partsOf } from './features';
import { Parts } from './Parts';

const TILES: Tile[] = [...partsOf('tile'), { route: 'Settings', icon: Settings, tint: 'grey' }];

function TileGrid() {
  const { color } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const scaledWidth = width / fontScale;

  return (
    <Row wrap gap="md">
      {TILES.map(({ route, icon, tint }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[
            styles.tile,
            { backgroundColor: color.surface },
            scaledWidth < 260 ? styles.wide : scaledWidth < 375 && styles.stacked,
          ]}
        >
          <IconBadge glyph={icon} tint={tint} size={44} />
          <Text variant="strong">{route}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function HomeScreen() {
  const [pendingCardCount, setPendingCardCount] = useState(0);

  return (
    <Screen title="Home" actions={<Parts name="HomeAction" />}>
      <PendingLoadsContext value={setPendingCardCount}>
        <Parts name="HomeCard" />
      </PendingLoadsContext>
      {/* A card that loaded later would move the tiles, and a tap meant for one could log a dose. */}
      {pendingCardCount === 0 && <TileGrid />}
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

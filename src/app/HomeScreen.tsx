import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../shell/routes';
import { IconBadge, radius, Row, Screen, spacing, Text, Touchable, useTheme } from '../ui';
import type { Tile } from './feature';
import { partsOf } from './features';
import { Parts } from './Parts';

const TILES: Tile[] = [...partsOf('tile'), { route: 'Settings', icon: Settings, tint: 'grey' }];

/** The width of a column that is not available to its label: margins, padding and the icon. */
const FIXED_COLUMN_WIDTH = 80;
/** The width that the longest label needs in each text variant, at a font scale of 1. */
const MIN_LABEL_WIDTH = { label: 76, strong: 96 };

function TileGrid() {
  const { color } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const labelWidth = (width / 2 - FIXED_COLUMN_WIDTH) / fontScale;
  const hasTwoColumns = labelWidth >= MIN_LABEL_WIDTH.label;
  const isCompact = hasTwoColumns && labelWidth < MIN_LABEL_WIDTH.strong;

  return (
    <Row wrap gap="sm">
      {TILES.map(({ route, icon, tint }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[
            styles.tile,
            { backgroundColor: color.surface, flexBasis: hasTwoColumns ? '40%' : '100%' },
            isCompact && { gap: spacing.sm },
          ]}
        >
          <IconBadge glyph={icon} tint={tint} />
          <Text variant={isCompact ? 'label' : 'strong'}>{route}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function HomeScreen() {
  return (
    <Screen title="Home" actions={<Parts name="HomeAction" />}>
      <Parts name="HomeBanner" />
      <TileGrid />
      {/* Below the tiles, so that a card that loads late cannot take a tap meant for a tile. */}
      <Parts name="HomeCard" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
    borderRadius: radius.lg,
  },
});

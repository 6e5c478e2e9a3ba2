import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../shell/routes';
import { Icon, radius, spacing, Text, TOUCH_SIZE, Touchable, useTheme } from '../../../ui';

/** A button on Home, styled as a search box, that opens the Search screen. */
export function SearchCard() {
  const { color } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[styles.box, { backgroundColor: color.fill }]}
    >
      <Icon glyph={Search} tone="muted" size={20} />
      <Text tone="muted">Search everything</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});

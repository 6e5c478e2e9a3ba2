import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../../shell/phone';
import { Column, radius, Row, spacing, Text, useTheme } from '../../../../ui';
import type { CurrencyTotal } from '../../totals';
import { writeMoney } from '../../wording';

/** Each category's total, over a bar that compares it with the largest. */
export function Categories({
  currency,
  categories,
}: Pick<CurrencyTotal, 'currency' | 'categories'>) {
  const { locale } = useDevice();
  const { color } = useTheme();
  const largest = Number(categories[0]?.total);
  return categories.map(({ category, total }) => {
    const percent = Number(total) > 0 ? (100 * Number(total)) / largest : 0;
    return (
      <Column key={category} accessible gap="xs">
        <Row gap="md">
          <Text variant="small" numberOfLines={1} style={styles.name}>
            {category}
          </Text>
          <Text variant="label" figures>
            {writeMoney(total, currency, locale)}
          </Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: color.fill }]}>
          <View style={[styles.bar, { backgroundColor: color.accent, width: `${percent}%` }]} />
        </View>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  bar: { height: spacing.xs, borderRadius: radius.full },
});

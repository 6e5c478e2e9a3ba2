import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadStrengthEstimator, MIN_PASSPHRASE_LENGTH } from '..';
import { useLoaded } from '../../../shell/loading';
import { Column, radius, Row, spacing, Text, useTheme } from '../../../ui';

const LEVELS = [
  { tone: 'danger', name: 'Weak', advice: 'A computer would soon guess it.' },
  { tone: 'warning', name: 'Fair', advice: 'Add two or three unrelated words.' },
  { tone: 'success', name: 'Good', advice: 'Another word would make it strong.' },
  { tone: 'success', name: 'Strong', advice: 'That holds unless it is a saying or a quote.' },
] as const;

export function StrengthMeter({ passphrase }: { passphrase: string }) {
  const { color } = useTheme();
  const { value: getScore } = useLoaded('estimator', loadStrengthEstimator);
  const input = useDeferredValue(passphrase);
  const score = useMemo(() => (getScore && input ? getScore(input) : -1), [getScore, input]);
  const level = LEVELS[score];

  return (
    <Column gap="sm">
      <Row aria-hidden gap="xs">
        {LEVELS.map(({ name }, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: color[level && index <= score ? level.tone : 'border'] },
            ]}
          />
        ))}
      </Row>
      <Text aria-live="polite" variant="small" tone="muted">
        {level && <Text variant="label" tone={level.tone}>{`${level.name}. `}</Text>}
        {level?.advice ?? `${MIN_PASSPHRASE_LENGTH} characters or more. Try five random words.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.full },
});

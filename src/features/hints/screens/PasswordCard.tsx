import { Platform, StyleSheet } from 'react-native';
import { calculateEntropyBits, type Recipe } from '..';
import { Card, Text, type ColorRole } from '../../../ui';

function getStrength(entropyBits: number): { label: string; tone: ColorRole } {
  if (entropyBits < 50) return { label: 'Weak', tone: 'danger' };
  if (entropyBits < 75) return { label: 'Fair', tone: 'warning' };
  return { label: 'Strong', tone: 'success' };
}

/** Letters, digits and symbols differ in colour, to distinguish 0 from O and 1 from l. */
function getCharacterTone(character: string): ColorRole {
  if (/\d/.test(character)) return 'accent';
  return /[a-z]/i.test(character) ? 'text' : 'danger';
}

function StrengthLabel({ recipe }: { recipe: Recipe }) {
  const entropyBits = Math.floor(calculateEntropyBits(recipe));
  const { label, tone } = getStrength(entropyBits);
  return (
    <Text variant="label" tone={tone} centered figures>
      {label} · {entropyBits} bits
    </Text>
  );
}

interface PasswordCardProps {
  password: string;
  recipe: Recipe;
  /** Rendered while `password` is empty. */
  placeholder: string;
}

export function PasswordCard({ password, recipe, placeholder }: PasswordCardProps) {
  return (
    <Card role="group" aria-label="Generated password" style={styles.card}>
      {password ? (
        <>
          <Text variant="heading" centered style={styles.password}>
            {Array.from(password, (character, index) => (
              <Text key={index} variant="heading" tone={getCharacterTone(character)}>
                {character}
              </Text>
            ))}
          </Text>
          <StrengthLabel recipe={recipe} />
        </>
      ) : (
        <Text tone="muted" centered>
          {placeholder}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 120, justifyContent: 'center' },
  password: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    writingDirection: 'ltr',
  },
});

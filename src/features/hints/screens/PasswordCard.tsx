import { chunk } from 'es-toolkit';
import { I18nManager, Platform, StyleSheet } from 'react-native';
import { calculateEntropyBits, type Recipe } from '..';
import { Card, Row, Text, type ColorRole } from '../../../ui';

const CHUNK_LENGTH = 4;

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

/** Wraps only between chunks. Normal wrapping breaks after "-", which then looks like hyphenation. */
function PasswordText({ password }: { password: string }) {
  return (
    <Row wrap accessible style={styles.password}>
      {chunk(Array.from(password), CHUNK_LENGTH).map((characters, chunkIndex) => (
        <Text key={chunkIndex} variant="heading">
          {characters.map((character, index) => (
            <Text
              key={index}
              variant="heading"
              tone={getCharacterTone(character)}
              style={styles.character}
            >
              {character}
            </Text>
          ))}
        </Text>
      ))}
    </Row>
  );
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
          <PasswordText password={password} />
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
  // Chunks are ordered left to right in a right-to-left layout too.
  password: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row', justifyContent: 'center' },
  character: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});

import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '../../../base/format';
import {
  Banner,
  Button,
  Card,
  CheckMark,
  Column,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useTheme,
} from '../../../ui';
import type { Correction } from '../../notes';
import { getAnswerTitle, type CorrectionsAnswer, type Turn } from '../chat/turns';
import { applyCorrections } from '../tasks/corrections';
import { AnswerFooter, SaveAsNoteButton } from './AnswerFooter';
import { useAssistant } from './useAssistant';

/** The maximum number of characters shown on each side of a correction. */
const CONTEXT_LENGTH = 22;

/** Returns the text around a correction on its own line, with an ellipsis where it is shortened. */
function getContext(text: string, { start, end }: Correction) {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start).replace(/^[^]*\n/, '');
  const after = text.slice(end, end + CONTEXT_LENGTH).replace(/\n[^]*$/, '');
  return {
    before: before.length < CONTEXT_LENGTH ? before : before.replace(/^(\S* |.)/u, '…'),
    after: after.length < CONTEXT_LENGTH ? after : after.replace(/( \S*|.)$/u, '…'),
  };
}

function describeCorrection(original: string, replacement: string): string {
  if (!original) return `Add “${replacement}”`;
  return replacement ? `Change “${original}” to “${replacement}”` : `Remove “${original}”`;
}

interface CorrectionRowProps {
  text: string;
  correction: Correction;
  isAccepted: boolean;
  onToggle: () => void;
}

function CorrectionRow({ text, correction, isAccepted, onToggle }: CorrectionRowProps) {
  const { color } = useTheme();
  const { replacement } = correction;
  const original = text.slice(correction.start, correction.end);
  const { before, after } = getContext(text, correction);
  return (
    <Touchable
      role="checkbox"
      aria-label={describeCorrection(original, replacement)}
      aria-checked={isAccepted}
      onPress={onToggle}
      style={[styles.row, { borderColor: color.border }]}
    >
      <Text tone="muted" style={styles.excerpt}>
        {before}
        <Text tone="danger" style={[styles.removed, { backgroundColor: color.dangerSoft }]}>
          {original}
        </Text>
        {original && replacement ? ' ' : ''}
        <Text tone="success" style={[styles.added, { backgroundColor: color.successSoft }]}>
          {replacement}
        </Text>
        {after}
      </Text>
      <CheckMark checked={isAccepted} />
    </Touchable>
  );
}

/** Lists corrections to accept one by one. The note does not change until they are applied. */
export function CorrectionsView({ turn, answer }: { turn: Turn; answer: CorrectionsAnswer }) {
  const { chat } = useAssistant();
  const { originalText, corrections, uncheckedCount, noteId, isApplied, modelName } = answer;
  const [rejected, setRejected] = useState<Correction[]>([]);
  const accepted = corrections.filter((correction) => !rejected.includes(correction));
  const correctedText = applyCorrections(originalText, accepted);
  const changeCount = corrections.length > 0 ? counted(corrections.length, 'change') : 'No changes';

  return (
    <Card>
      <Text variant="strong">{`${changeCount} ${isApplied ? 'made to the note' : 'suggested'}`}</Text>
      {!isApplied && corrections.length > 0 && (
        <>
          <Column>
            {corrections.map((correction) => (
              <CorrectionRow
                key={`${correction.start}-${correction.end}`}
                text={originalText}
                correction={correction}
                isAccepted={!rejected.includes(correction)}
                onToggle={() => setRejected(xor(rejected, [correction]))}
              />
            ))}
          </Column>
          {noteId ? (
            <Button
              label={`Apply ${counted(accepted.length, 'change')}`}
              disabled={accepted.length === 0}
              onPress={() => chat.acceptCorrections(turn, accepted)}
            />
          ) : (
            <Column gap="xs">
              <Text variant="label" tone="muted">
                With your choices
              </Text>
              <Text>{correctedText}</Text>
            </Column>
          )}
        </>
      )}
      {uncheckedCount > 0 && (
        <Banner
          kind="warning"
          message={`The model could not check ${counted(uncheckedCount, 'passage')}.`}
        />
      )}
      <AnswerFooter
        attribution={`Checked by ${modelName}. It can be wrong.`}
        copyText={correctedText}
      >
        {!noteId && <SaveAsNoteButton title={getAnswerTitle(turn)} text={correctedText} />}
      </AnswerFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  excerpt: { flex: 1 },
  removed: { textDecorationLine: 'line-through' },
  added: { fontWeight: '600' },
});

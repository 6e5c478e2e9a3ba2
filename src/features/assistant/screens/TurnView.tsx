import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Column, radius, Row, spacing, Text, useTheme } from '../../../ui';
import { getRequestLabel, type Turn } from '../chat/turns';
import { CorrectionsView } from './CorrectionsView';
import { FigureView } from './FigureView';
import { TextAnswerView } from './TextAnswerView';
import { useAssistant } from './useAssistant';

function UnsupportedFigureView({ turn, unknownTokens }: { turn: Turn; unknownTokens: string[] }) {
  const { chat } = useAssistant();
  const searchRecords = () =>
    void chat.replaceTurn(turn.id, { task: 'search', text: getRequestLabel(turn) });
  return (
    <Card>
      <Text>
        {unknownTokens.length > 0
          ? `I didn’t understand “${unknownTokens.join('”, “')}”, so I won’t guess a figure.`
          : 'I can’t work out that figure, and I won’t guess.'}
      </Text>
      <Text variant="small" tone="muted">
        For a figure, ask about one person and one period, with names as they are in Insights.
      </Text>
      <Button kind="secondary" label="Look in notes and files" onPress={searchRecords} />
    </Card>
  );
}

/** Also shown for a figure question in unknown words, so it must not imply that nothing is recorded. */
function NoRecordsView() {
  return (
    <Card>
      <Text>
        I searched your notes, files, contacts, hints and reminders for those words, and found no
        match.
      </Text>
      <Text variant="small" tone="muted">
        If you meant a figure or a schedule, try plainer words, such as “What is due tomorrow?” or
        “How much did I spend this week?”
      </Text>
    </Card>
  );
}

function AnswerView({ turn }: { turn: Turn }) {
  const { answer } = turn;
  switch (answer?.kind) {
    case 'text':
      return answer.text !== '' && <TextAnswerView turn={turn} answer={answer} />;
    case 'corrections':
      return <CorrectionsView turn={turn} answer={answer} />;
    case 'figure':
      return <FigureView query={answer.query} />;
    case 'unsupportedFigure':
      return <UnsupportedFigureView turn={turn} unknownTokens={answer.unknownTokens} />;
    case 'noRecords':
      return <NoRecordsView />;
    case undefined:
      return null;
  }
}

export const TurnView = memo(function TurnView({ turn }: { turn: Turn }) {
  const { color } = useTheme();
  const { chat } = useAssistant();
  const { status, statusText, answer } = turn;
  const retryCommand = {
    label: 'Try again',
    onPress: () => void chat.replaceTurn(turn.id, turn.request),
  };
  const hasStreamedText = answer?.kind === 'text' && answer.text !== '';

  return (
    <Column gap="md">
      <View style={[styles.request, { backgroundColor: color.accentSoft }]}>
        <Text numberOfLines={8}>{getRequestLabel(turn)}</Text>
      </View>
      <Column
        gap="sm"
        role="group"
        aria-label="Answer"
        aria-live={status === 'running' ? 'off' : 'polite'}
      >
        <AnswerView turn={turn} />
        {status === 'running' && !hasStreamedText && (
          <Row gap="md" padding="xs">
            <ActivityIndicator aria-hidden color={color.accent} />
            <Text tone="muted" figures>{`${statusText}…`}</Text>
          </Row>
        )}
        {status === 'stopped' && (
          <Row style={styles.stopped}>
            <Text tone="muted">Stopped</Text>
            <Button kind="plain" {...retryCommand} />
          </Row>
        )}
        {status === 'failed' && <Banner kind="danger" message={statusText} action={retryCommand} />}
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  request: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderBottomEndRadius: spacing.xs,
  },
  stopped: { justifyContent: 'space-between', paddingStart: spacing.lg },
});

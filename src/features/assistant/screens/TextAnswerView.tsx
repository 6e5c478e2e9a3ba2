import { useState } from 'react';
import { RECORD_KINDS } from '../../../shell/record-kinds';
import { useOpenRecord } from '../../../shell/routes';
import { Banner, Card, Chip, Row, spacing, Text } from '../../../ui';
import { getAnswerTitle, type Source, type TextAnswer, type Turn } from '../chat/turns';
import { AnswerFooter, SaveAsNoteButton } from './AnswerFooter';

const COLLAPSED_SOURCE_COUNT = 3;

function SourceChips({ sources }: { sources: Source[] }) {
  const openRecord = useOpenRecord();
  const [isExpanded, setIsExpanded] = useState(sources.length <= COLLAPSED_SOURCE_COUNT + 1);
  const visibleSources = isExpanded ? sources : sources.slice(0, COLLAPSED_SOURCE_COUNT);
  return (
    <Row wrap role="group" aria-label="Sources" style={{ columnGap: spacing.sm }}>
      {visibleSources.map((source) => (
        <Chip
          key={source.id}
          label={source.title}
          icon={RECORD_KINDS[source.kind].icon}
          onPress={() => openRecord(source)}
        />
      ))}
      {!isExpanded && (
        <Chip
          label={`${sources.length - visibleSources.length} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

/** Renders model output as plain text, so it cannot contain a link, an image or a command. */
export function TextAnswerView({ turn, answer }: { turn: Turn; answer: TextAnswer }) {
  const { text, modelName, isTruncated, unsourcedNumbers = [] } = answer;
  return (
    <Card>
      <Text>{text}</Text>
      {isTruncated && (
        <Banner kind="warning" message="The answer reached its length limit, and stops here." />
      )}
      {unsourcedNumbers.length > 0 && (
        <Banner
          kind="warning"
          message={`Not in the text that the model was given: ${unsourcedNumbers.join('; ')}. Check before you rely on it.`}
        />
      )}
      {turn.status !== 'running' && (
        <>
          {turn.sources.length > 0 && <SourceChips sources={turn.sources} />}
          <AnswerFooter attribution={`Written by ${modelName}. It can be wrong.`} copyText={text}>
            <SaveAsNoteButton title={getAnswerTitle(turn)} text={text} />
          </AnswerFooter>
        </>
      )}
    </Card>
  );
}

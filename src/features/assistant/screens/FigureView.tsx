import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useLive } from '../../../shell/live';
import { useDevice } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { Card, Column, IconButton, radius, Text, useTheme } from '../../../ui';
import { switchProfile, type ReadingType } from '../../insights';
import { joinFields, runFigureQuery, type FigureQuery } from '../figures';
import { AnswerFooter } from './AnswerFooter';
import { FigureDetails } from './FigureDetails';

/** It has no "Save as note": notes enter the search index and prompts, and Insights values must not. */
export function FigureView({ query }: { query: FigureQuery }) {
  const { color } = useTheme();
  const space = useSpace();
  const navigation = useAppNavigation();
  const figure = useLive(runFigureQuery, query, useDevice().locale);

  async function openRecords() {
    if (query.topic === 'reminders') return navigation.push('Reminders');
    await switchProfile(space, query.profileId);
    const { type } = query.params as { type?: ReadingType };
    navigation.push('Insights', { tab: query.topic, type });
  }

  if (figure === undefined) return null;
  if (figure === null) {
    return (
      <Card>
        <Text>The profile that this question was about has been deleted.</Text>
      </Card>
    );
  }
  const { headline, details } = figure;
  const interpretation = joinFields(...figure.interpretation);
  return (
    <Card>
      <Text variant="heading" figures>
        {headline}
      </Text>
      {details.length > 0 && <FigureDetails lines={details} />}
      <Column padding="md" style={{ backgroundColor: color.background, borderRadius: radius.md }}>
        <Text variant="caption" tone="muted">
          How I read your question
        </Text>
        <Text variant="small">{interpretation}</Text>
      </Column>
      <AnswerFooter
        attribution="Worked out from your records. The model did not see it."
        copyText={[interpretation, headline, ...details].join('\n')}
      >
        <IconButton
          label={query.topic === 'reminders' ? 'Open Reminders' : 'Open Insights'}
          icon={ArrowUpRight}
          tone="muted"
          onPress={openRecords}
        />
      </AnswerFooter>
    </Card>
  );
}

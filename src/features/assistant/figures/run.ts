import { dateFormats } from '../../../base/format';
import type { Locale } from '../../../device/system';
import type { Space } from '../../../storage/space';
import { listProfiles } from '../../insights';
import { formatPeriod } from './periods';
import { TOPICS, type FigureQuery } from './topics';
import type { Figure } from './topics/topic';

interface FigureResult extends Figure {
  /** How the question was parsed, as labels for the owner. */
  interpretation: string[];
}

/** Returns null if the query's profile has been deleted. */
export async function runFigureQuery(
  space: Space,
  { topic: topicName, params, comparisonPeriod, ...scope }: FigureQuery,
  locale: Locale,
): Promise<FigureResult | null> {
  const profile = (await listProfiles(space)).find(({ id }) => id === scope.profileId);
  if (!profile) return null;

  const topic = TOPICS[topicName];
  const formats = dateFormats(locale, space.clock);
  const context = { ...scope, space, locale, formats };
  const { headline, details, labels, period } = await topic.run(params, context);
  const interpretation = [
    ...labels.filter((label) => label !== undefined),
    topicName === 'reminders' ? 'Everyone' : profile.name,
    formatPeriod(period, formats),
  ];
  if (!comparisonPeriod) return { headline, details, interpretation };

  const comparison = await topic.run(params, { ...context, period: comparisonPeriod });
  return {
    headline: `${headline}\ncompared with\n${comparison.headline}`,
    details: [],
    interpretation: [
      ...interpretation,
      `Compared with ${formatPeriod(comparison.period, formats)}`,
    ],
  };
}

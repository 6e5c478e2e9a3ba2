import { dateFormats } from '../../../base/format';
import type { Locale } from '../../../device/system';
import type { Space } from '../../../storage/space';
import { activeProfile, listProfiles, type Profile } from '../../insights';
import { formatPeriod } from './periods';
import { TOPICS, type FigureQuery } from './topics';
import { NOTHING_RECORDED, type Figure } from './topics/topic';

interface FigureResult extends Figure {
  /** How the question was parsed, as labels for the owner. */
  interpretation: string[];
}

/** A carer who enters another person's records may still ask about them as "I". */
async function explainEmptyResult(space: Space, profile: Profile): Promise<string[]> {
  const active = await activeProfile(space);
  return profile.isSelf && !active.isSelf
    ? [`I looked in your own profile. For the other, ask “and ${active.name}?”`]
    : [];
}

/** Returns null if the query's profile has been deleted. */
export async function runFigureQuery(
  space: Space,
  { topic: topicName, params, comparisonPeriod, assumptions = [], ...scope }: FigureQuery,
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
    ...assumptions,
  ];
  if (!comparisonPeriod) {
    const isEmpty = headline === NOTHING_RECORDED.headline;
    return {
      headline,
      details: isEmpty ? await explainEmptyResult(space, profile) : details,
      interpretation,
    };
  }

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

import type { Day } from '../../../base/calendar';
import type { Locale } from '../../../device/system';
import type { Space } from '../../../storage/space';
import type { Profile } from '../../insights';
import { consumePeriods } from './periods';
import { consumeProfiles } from './profiles';
import { createScanner } from './scanner';
import { TOPICS, type FigureQuery, type TopicName } from './topics';
import type { Topic, TopicMatch } from './topics/topic';

/** Only words that cannot change an answer: not "before", "than", "not", "per", "or" or "should". */
const FILLER_WORDS = [
  'the|an?|is|are|was|were|am|been|do|does|did|has|have|had|there|any|yet|already|-',
  'of|in|on|for(?! $)|during|over|across|within|throughout|inclusive',
  '(?:end|clock|notch|rack)(?:ed)? up|managed? to|(?<=(?:did|do|does) .*)record|recorded|log|logged|enter|entered|tracked',
  'summary|overview|rundown|recap|status|stats|statistics|figures?|data|records|results?',
].join('|');

/** Words that cannot change the answer to a question whose topic is beyond doubt. */
const LIGHT_WORDS = [
  '(?:come|comes|came|coming|work|works|worked|turn|turned) (?:out|in)(?: at| as| to be| to)?',
  '(?:stand|stands|standing|sit|sits|sitting)(?: at)?|shaping up|(?:put|noted?|jot|jotted) down',
  'look|looks|looked|looking|like|seems?|happened|happening|with(?! $)|things?|wise',
  '(?<!(?:on|for|of|in|with|at) )it|own|even|different|actual|exact|(?:on the )?whole|entire|full|altogether|overall|related|info|details',
  'go|goes|gone|went|going|got|gotten|done|doing|remember(?:ed)? to|(?<=^ )out(?= of )|out of (?:those|how many)|lots?|single|in the app|on file',
].join('|');

export interface Environment {
  space: Space;
  locale: Locale;
  today: Day;
  profiles: Profile[];
  /** The profile of a question that names nobody. */
  defaultProfileId: string;
  previousQuery: FigureQuery | undefined;
}

export interface Candidate extends Pick<TopicMatch<object>, 'keyword' | 'knownNames'> {
  /** Null unless every token was consumed and the topic supports the result. */
  query: FigureQuery | null;
  unknownTokens: string[];
}

interface ParseOptions {
  /** The query that the text follows up, and inherits whatever it leaves out from. */
  baseQuery?: FigureQuery;
  isFallback?: boolean;
}

function mergeParams({ alternativeParams = [] }: Topic, inheritedParams: object, params: object) {
  const entries = Object.entries(params).filter(([, value]) => value !== undefined);
  const setsAlternative = entries.some(([key]) => alternativeParams.includes(key));
  const inheritedEntries = Object.entries(inheritedParams).filter(
    ([key]) => !(setsAlternative && alternativeParams.includes(key)),
  );
  return Object.fromEntries([...inheritedEntries, ...entries]);
}

export async function parseAsTopic(
  { space, locale, today, profiles, defaultProfileId, previousQuery }: Environment,
  topicName: TopicName,
  text: string,
  { baseQuery, isFallback = false }: ParseOptions = {},
): Promise<Candidate> {
  const topic = TOPICS[topicName];
  const scanner = createScanner(text);

  const findOtherPerson = (profileId?: string) =>
    profiles.find(({ id, isSelf }) => id === profileId && !isSelf);
  const antecedent = findOtherPerson(previousQuery?.profileId) ?? findOtherPerson(defaultProfileId);
  const [profile, ...otherProfiles] = consumeProfiles(scanner, profiles, antecedent);
  const periods = consumePeriods(scanner, {
    today,
    firstWeekday: locale.firstWeekday,
    prefersFuture: topic.prefersFuture?.(scanner) ?? false,
  });
  const { period = baseQuery?.period, comparisonPeriod } = periods ?? {};
  const profileId = profile?.id ?? baseQuery?.profileId ?? defaultProfileId;
  const scope = { profileId, period, today };

  const isFollowUp = baseQuery?.topic === topicName;
  const namesOtherPerson = profile?.isSelf === false;
  const context = { ...scope, space, isFollowUp, isFallback, namesOtherPerson };
  const { keyword, knownNames, ...match } = await topic.parse(scanner, context);
  // "And what did I spend today?" is a whole question, so it does not inherit a category.
  const isWholeQuestion = keyword !== undefined && scanner.contains('did|do|does|is|was|has|have');
  const inheritedParams = isFollowUp && !isWholeQuestion ? baseQuery.params : {};
  const params = mergeParams(topic, inheritedParams, match.params);
  if (keyword === 'strong') scanner.consumeAll(LIGHT_WORDS);
  scanner.consumeAll(FILLER_WORDS);
  const unknownTokens = scanner.getRemainingTokens();

  const rejected = { query: null, keyword, knownNames, unknownTokens };
  if (unknownTokens.length > 0 || otherProfiles.length > 0) return rejected;
  if (!keyword && !isFollowUp) return rejected;
  // "What is blood pressure?" asks for a definition, not for anyone's records.
  const asksForDefinition = !profile && !period && scanner.startsWith('what (?:is|are)(?! the )');
  if (asksForDefinition && (topicName !== 'reminders' || scanner.contains('is an?')))
    return { ...rejected, keyword: undefined };
  if (!periods || !topic.isSupported(params, scope)) return rejected;
  if (
    comparisonPeriod &&
    !(period && topic.isSupported(params, { ...scope, period: comparisonPeriod }))
  )
    return rejected;
  return { ...rejected, query: { topic: topicName, ...scope, params, comparisonPeriod } };
}

import { today, type Day } from '../../../base/calendar';
import type { Locale } from '../../../device/system';
import type { Space } from '../../../storage/space';
import { activeProfile, listProfiles, type Profile } from '../../insights';
import { consumeComparisonPeriod, consumePeriod } from './periods';
import { consumeProfiles } from './profiles';
import { createScanner, tokenize } from './scanner';
import { TOPIC_NAMES, TOPICS, type FigureQuery, type TopicName } from './topics';
import type { TopicMatch } from './topics/topic';

/** Bounds the cost of the patterns. No figure question needs more characters. */
const MAX_QUESTION_LENGTH = 200;
/** A follow-up such as "Last week?" needs no leading "and" up to this many tokens. */
const MAX_FRAGMENT_TOKENS = 2;
/** With more unknown tokens than this, a question is more likely to be about the text of a record. */
const MAX_UNKNOWN_TOKENS = 3;

const COURTESY_PREFIX = new RegExp(
  `^(?:(?:${[
    'hey|hi|hello|ok|okay|so|please|quick question|(?:can|could|would|will) you',
    '(?:tell|show|give) me|let me (?:know|see)|do you know|can i see|show|list|pull up|calculate|work out',
    'i (?:would like|want|need) to (?:know|see)|i wonder|if|whether',
    '(?:check|remind me)(?= (?:if|whether|what|when|how) )',
  ].join('|')}) )+`,
);
const COURTESY_WORDS =
  / (?:please|pls|thanks|thank you|so far|to date|(?:up to|until) now|again|exactly|roughly)(?= |$)/g;
const CONTINUATION_PREFIX = /^(?:(?:and )?(?:what|how) about|and) /;

/** Only words that cannot change an answer: not "before", "than", "not", "per", "or" or "should". */
const FILLER_WORDS =
  'the|is|are|was|were|am|been|do|does|did|has|have|had|of|in|on|for(?! $)|during|over|across|within|recorded|logged';

/** The assistant changes no records, so it must not appear to have obeyed a command. */
const COMMAND_VERBS = 'add|set|log|record|tick|take|skip|pay|buy|change(?! in )|delete';
const ASKS_FOR_NUMBER = 'how much|how many|totals?|average';
const ASKS_FOR_TEXT = 'say|says|said|write|wrote|notes?|mention\\w*|about|who|why';

interface Environment {
  space: Space;
  locale: Locale;
  today: Day;
  profiles: Profile[];
  activeProfileId: string;
  previousQuery: FigureQuery | undefined;
}

interface Candidate {
  /** Null unless every token was consumed and the topic supports the result. */
  query: FigureQuery | null;
  keyword: TopicMatch<object>['keyword'];
  unknownTokens: string[];
}

const omitUndefined = (params: object) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));

/** Whatever `text` leaves out is inherited from `baseQuery`, the query that it follows up. */
async function parseAsTopic(
  environment: Environment,
  topicName: TopicName,
  text: string,
  baseQuery?: FigureQuery,
): Promise<Candidate> {
  const { space, locale, profiles, previousQuery } = environment;
  const topic = TOPICS[topicName];
  const scanner = createScanner(text);

  const antecedent = profiles.find(({ id }) => id === previousQuery?.profileId);
  const [profile, ...otherProfiles] = consumeProfiles(scanner, profiles, antecedent);
  const calendar = {
    today: environment.today,
    firstWeekday: locale.firstWeekday,
    prefersFuture: topic.prefersFuture?.(scanner) ?? false,
  };
  const comparisonPeriod = consumeComparisonPeriod(scanner, calendar);
  const period = consumePeriod(scanner, calendar) ?? baseQuery?.period;
  const scope = {
    profileId: profile?.id ?? baseQuery?.profileId ?? environment.activeProfileId,
    period: period === 'invalid' ? undefined : period,
    today: environment.today,
  };

  const isFollowUp = baseQuery?.topic === topicName;
  const { keyword, ...match } = await topic.parse(scanner, { ...scope, space, isFollowUp });
  // "And what did I spend today?" is a whole question, so it does not inherit a category.
  const isWholeQuestion = keyword !== undefined && scanner.contains('did|do|does|is|was|has|have');
  const inheritedParams = isFollowUp && !isWholeQuestion ? baseQuery.params : {};
  const params = { ...inheritedParams, ...omitUndefined(match.params) };
  scanner.consumeAll(FILLER_WORDS);
  const unknownTokens = scanner.getRemainingTokens();

  const rejected = { query: null, keyword, unknownTokens };
  if (unknownTokens.length > 0 || otherProfiles.length > 0) return rejected;
  if (!keyword && !isFollowUp) return rejected;
  // "What is blood pressure?" asks for a definition, not for anyone's records.
  const asksForDefinition = !profile && !period && scanner.startsWith('what (?:is|are)(?! the )');
  if (asksForDefinition && topicName !== 'reminders') return { ...rejected, keyword: undefined };
  if (period === 'invalid' || comparisonPeriod === 'invalid') return rejected;
  // What is due for another person is their doses, which the medications topic answers.
  if (topicName === 'reminders' && profile?.isSelf === false) return rejected;
  if (!topic.isSupported(params, scope)) return rejected;
  if (
    comparisonPeriod &&
    !(period && topic.isSupported(params, { ...scope, period: comparisonPeriod }))
  )
    return rejected;
  return { ...rejected, query: { topic: topicName, ...scope, params, comparisonPeriod } };
}

/** Returns the closest rejected candidate if `text` was clearly meant as a figure question. */
function findNearMiss(candidates: Candidate[], text: string): Candidate | undefined {
  const scanner = createScanner(text);
  if (scanner.contains(ASKS_FOR_TEXT)) return undefined;
  const maxUnknownTokens = scanner.contains(ASKS_FOR_NUMBER) ? Infinity : MAX_UNKNOWN_TOKENS;
  return candidates
    .filter(
      ({ keyword, unknownTokens }) =>
        keyword === 'strong' && unknownTokens.length <= maxUnknownTokens,
    )
    .sort((a, b) => a.unknownTokens.length - b.unknownTokens.length)[0];
}

/**
 * Returns a query only if every token of `question` is understood. `query` is null for a figure
 * question that is not, and the result is null for any other question.
 */
export async function parseFigureQuestion(
  space: Space,
  locale: Locale,
  question: string,
  previousQuery?: FigureQuery,
): Promise<Pick<Candidate, 'query' | 'unknownTokens'> | null> {
  if (question.length > MAX_QUESTION_LENGTH) return null;
  const normalized = tokenize(question)
    .join(' ')
    .replace(COURTESY_PREFIX, '')
    .replace(COURTESY_WORDS, '');
  const text = normalized.replace(CONTINUATION_PREFIX, '');
  if (!text || createScanner(text).startsWith(`(?:${COMMAND_VERBS})(?! up )`)) return null;

  const environment = {
    space,
    locale,
    previousQuery,
    today: today(space.clock),
    profiles: await listProfiles(space),
    activeProfileId: (await activeProfile(space)).id,
  };
  const baseQuery = CONTINUATION_PREFIX.test(normalized) ? previousQuery : undefined;
  const candidates: Candidate[] = [];
  for (const topicName of new Set([baseQuery?.topic ?? TOPIC_NAMES[0], ...TOPIC_NAMES])) {
    const candidate = await parseAsTopic(environment, topicName, text, baseQuery);
    if (candidate.query) return candidate;
    candidates.push(candidate);
  }

  if (previousQuery && tokenize(text).length <= MAX_FRAGMENT_TOKENS) {
    const candidate = await parseAsTopic(environment, previousQuery.topic, text, previousQuery);
    if (candidate.query ?? baseQuery) return candidate;
  }
  return findNearMiss(candidates, text) ?? null;
}

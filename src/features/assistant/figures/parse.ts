import { today } from '../../../base/calendar';
import type { Locale } from '../../../device/system';
import type { Space } from '../../../storage/space';
import { activeProfile, listProfiles } from '../../insights';
import { splitAsides } from './asides';
import { parseAsTopic, type Candidate, type Environment } from './candidate';
import { stripCourtesy } from './courtesy';
import { containsPeriod } from './periods';
import { consumeProfiles } from './profiles';
import { createScanner } from './scanner';
import { correctSpelling } from './spelling';
import { tokenize } from './tokens';
import { TOPIC_NAMES, type FigureQuery } from './topics';

/** Bounds the cost of the patterns. No figure question needs more characters. */
const MAX_QUESTION_LENGTH = 200;
/** A follow-up such as "Last week?" needs no leading "and" up to this many tokens. */
const MAX_FRAGMENT_TOKENS = 2;
/** With more unknown tokens than this, a question is more likely to be about the text of a record. */
const MAX_UNKNOWN_TOKENS = 3;
/** A topic may load its names only after the first round has corrected its keyword. */
const MAX_SPELLING_ROUNDS = 2;

const CONTINUATION_PREFIX = /^(?:(?:and )?(?:(?:what|how) about|same for)|and) /;

/** The assistant changes no records, so it must not appear to have obeyed a command. */
const COMMAND_VERBS =
  'add|set|log|record|tick|mark|take|give|skip|pay|buy|change(?! in )|delete|remove|cancel|start|stop|(?:in|de)crease(?! in )|schedule(?= an? )';
const ASKS_FOR_NUMBER = 'how much|how many|totals?|average';
const ASKS_FOR_TEXT = 'say|says|said|write|wrote|notes?|mention\\w*|about|who|why';

type ParseResult = Pick<Candidate, 'query' | 'unknownTokens'> | null;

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

/** Parses a question that names nobody, but a medication that only one other profile has. */
async function parseForMedicationOwner(environment: Environment, text: string) {
  const matches: Candidate[] = [];
  for (const { id } of environment.profiles) {
    if (id === environment.defaultProfileId) continue;
    const forProfile = { ...environment, defaultProfileId: id };
    const candidate = await parseAsTopic(forProfile, 'medications', text);
    if (candidate.query) matches.push(candidate);
  }
  return matches.length === 1 ? matches : [];
}

/** Tries each way to parse `question` in order of precedence, and stops at the first with a query. */
async function listCandidates(environment: Environment, question: string): Promise<Candidate[]> {
  const { previousQuery } = environment;
  const text = question.replace(CONTINUATION_PREFIX, '');
  if (!text || createScanner(text).startsWith(`(?:${COMMAND_VERBS})(?! up )`)) return [];

  const baseQuery = CONTINUATION_PREFIX.test(question) ? previousQuery : undefined;
  const candidates: Candidate[] = [];
  for (const topicName of new Set([baseQuery?.topic ?? TOPIC_NAMES[0], ...TOPIC_NAMES])) {
    const candidate = await parseAsTopic(environment, topicName, text, { baseQuery });
    if (candidate.query) return [candidate];
    candidates.push(candidate);
  }

  if (previousQuery && tokenize(text).length <= MAX_FRAGMENT_TOKENS) {
    const options = { baseQuery: previousQuery };
    const candidate = await parseAsTopic(environment, previousQuery.topic, text, options);
    // After a figure, "and in Paris?" is a figure question although it has no keyword.
    if (candidate.query ?? baseQuery) return [{ ...candidate, keyword: 'strong' }, ...candidates];
  }

  for (const topicName of ['reminders', 'expenses'] as const) {
    const candidate = await parseAsTopic(environment, topicName, text, { isFallback: true });
    if (candidate.query) return [candidate];
    candidates.push(candidate);
  }
  return [...candidates, ...(await parseForMedicationOwner(environment, text))];
}

/** Maps each token that every candidate left unknown to its correction, if it has one. */
function findCorrections(candidates: Candidate[]): Map<string, string> {
  const nameWords = candidates.flatMap(({ knownNames = [] }) => knownNames.flatMap(tokenize));
  const corrections = new Map<string, string>();
  for (const token of candidates[0]?.unknownTokens ?? []) {
    const isUnknown = candidates.every(({ unknownTokens }) => unknownTokens.includes(token));
    const correction = isUnknown && correctSpelling(token, nameWords);
    if (correction) corrections.set(token, correction);
  }
  return corrections;
}

async function parseWithCorrections(
  environment: Environment,
  question: string,
): Promise<ParseResult> {
  let tokens = tokenize(question);
  const assumptions: string[] = [];
  for (let round = 0; ; round++) {
    const text = stripCourtesy(tokens.join(' '));
    const candidates = await listCandidates(environment, text);
    const query = candidates.find((candidate) => candidate.query)?.query;
    if (query) return { query: { ...query, assumptions }, unknownTokens: [] };

    const corrections = findCorrections(candidates);
    if (corrections.size === 0 || round === MAX_SPELLING_ROUNDS)
      return findNearMiss(candidates, text) ?? null;
    for (const [token, correction] of corrections)
      assumptions.push(`“${token}” as “${correction}”`);
    tokens = tokens.map((token) => corrections.get(token) ?? token);
  }
}

async function parseWithoutAsides(environment: Environment, message: string): Promise<ParseResult> {
  const { question, asides } = splitAsides(message);
  const query = asides.length > 0 && (await parseWithCorrections(environment, question))?.query;
  if (!query) return null;
  // In "I was in Paris last week. How much did I spend?", the aside supplies the period.
  if (!query.period && (query.topic === 'expenses' || asides.some(containsPeriod))) return null;
  const [mentioned] = consumeProfiles(createScanner(asides.join(' ')), environment.profiles);
  if (mentioned?.isSelf === false && mentioned.id !== query.profileId) return null;
  const assumptions = [...(query.assumptions ?? []), `Ignoring “${asides.join(' ')}”`];
  return { query: { ...query, assumptions }, unknownTokens: [] };
}

/**
 * Returns a query only if every token of the question in `message` is understood. `query` is null
 * for a figure question that is not, and the result is null for any other message.
 */
export async function parseFigureQuestion(
  space: Space,
  locale: Locale,
  message: string,
  previousQuery?: FigureQuery,
): Promise<ParseResult> {
  if (message.length > MAX_QUESTION_LENGTH) return null;
  const environment = {
    space,
    locale,
    previousQuery,
    today: today(space.clock),
    profiles: await listProfiles(space),
    defaultProfileId: (await activeProfile(space)).id,
  };
  const result = await parseWithCorrections(environment, message);
  return result?.query ? result : ((await parseWithoutAsides(environment, message)) ?? result);
}

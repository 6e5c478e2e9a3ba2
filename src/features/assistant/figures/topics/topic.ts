import type { Day, DayRange } from '../../../../base/calendar';
import { isolateRightToLeft, type DateFormats } from '../../../../base/format';
import type { Locale } from '../../../../device/system';
import type { Space } from '../../../../storage/space';
import type { Scanner } from '../scanner';

/** The part of a query that every topic shares. */
export interface Scope {
  profileId: string;
  /** Undefined if the question names none. The topic then applies its default. */
  period?: DayRange;
  /** The day on which the question was asked. */
  today: Day;
}

export interface ParseContext extends Scope {
  space: Space;
  /** Whether the question continues one on this topic, and so needs no keyword. */
  isFollowUp: boolean;
  /** Whether every topic has rejected the question, so that a name alone may select this one. */
  isFallback: boolean;
  /** Whether the question names a profile other than the owner's. */
  namesOtherPerson: boolean;
}

export interface RunContext extends Scope {
  space: Space;
  locale: Locale;
  formats: DateFormats;
}

export interface TopicMatch<Params> {
  /** `strong` if a keyword is rarely used for anything else, undefined if none names the topic. */
  keyword: 'strong' | 'weak' | undefined;
  params: Params;
  /** The owner's category, medication or habit names, for spelling correction. */
  knownNames?: string[];
}

export interface Figure {
  headline: string;
  details: string[];
}

interface TopicResult extends Figure {
  /** Describes the params to the owner. Undefined entries are skipped. */
  labels: (string | undefined)[];
  /** The period that was queried, or undefined for all dates. */
  period: DayRange | undefined;
}

/** One kind of question: the rules that parse its params, and the code that answers it. */
export interface Topic<Params extends object = object> {
  /** Whether this question's bare weekdays and months lie in the future. */
  prefersFuture?(scanner: Scanner): boolean;
  /** Params that select in competing ways. A follow-up that sets one inherits none of the others. */
  alternativeParams?: string[];
  parse(scanner: Scanner, context: ParseContext): Promise<TopicMatch<Params>> | TopicMatch<Params>;
  /** False if every word is known but their combination has no exact answer. */
  isSupported(params: Params, scope: Scope): boolean;
  run(params: Params, context: RunContext): Promise<TopicResult>;
}

export const WHEN = 'when|(?:at )?(?:which|what) (?:day|date|time)';

export const NOTHING_RECORDED: Figure = { headline: 'Nothing recorded', details: [] };

export const joinFields = (...fields: (string | false)[]): string =>
  fields.flatMap((field) => (field ? isolateRightToLeft(field) : [])).join(' · ');

/** An undefined param inherits its value from the previous query, whereas `[]` would replace it. */
export const undefinedIfEmpty = (names: string[]): string[] | undefined =>
  names.length > 0 ? names : undefined;

import type { DayRange } from '../../../../base/calendar';
import { expensesTopic } from './expenses';
import { habitsTopic } from './habits';
import { healthTopic } from './health';
import { medicationsTopic } from './medications';
import { remindersTopic } from './reminders';
import type { Scope, Topic } from './topic';

/** In order of precedence, for a question that several topics can parse. */
export const TOPIC_NAMES = ['expenses', 'health', 'reminders', 'medications', 'habits'] as const;
export type TopicName = (typeof TOPIC_NAMES)[number];

export const TOPICS: Record<TopicName, Topic> = {
  expenses: expensesTopic,
  health: healthTopic,
  reminders: remindersTopic,
  medications: medicationsTopic,
  habits: habitsTopic,
};

export interface FigureQuery extends Scope {
  topic: TopicName;
  /** The result of `TOPICS[topic].parse`. */
  params: object;
  /** A second period to run the same query on. */
  comparisonPeriod?: DayRange;
  /** The spelling corrections and ignored remarks, as labels for the owner. */
  assumptions?: string[];
}

import type { Feature } from '../feature';
import { about } from './about';
import { assistant } from './assistant';
import { backup } from './backup';
import { contacts } from './contacts';
import { hints } from './hints';
import { insights } from './insights';
import { interruptions } from './interruptions';
import { notes } from './notes';
import { protection } from './protection';
import { reminders } from './reminders';
import { search } from './search';
import { tools } from './tools';
import { transfer } from './transfer';
import { vault } from './vault';

/** In the order of their tiles and cards on Home, and of their sections in Settings. */
const features: Feature[] = [
  search,
  protection,
  interruptions,
  vault,
  backup,
  notes,
  contacts,
  reminders,
  insights,
  hints,
  assistant,
  tools,
  transfer,
  about,
];

/** One kind of part, from every feature that has it. */
export const partsOf = <Name extends keyof Feature>(name: Name) =>
  features
    .map((feature) => feature[name])
    .filter((part): part is NonNullable<Feature[Name]> => part !== undefined);

import * as v from 'valibot';
import { preference } from '../../storage/preferences';
import type { Space } from '../../storage/space';
import type { Sort } from './ordering';

const stored = preference<Sort>(
  'vault.sort',
  v.picklist(['newest', 'oldest', 'name', 'largest']),
  'newest',
);

export const readSort = ({ db }: Space): Promise<Sort> => stored.get(db);
export const saveSort = (space: Space, sort: Sort): Promise<void> =>
  space.write((tx) => stored.set(tx, sort));

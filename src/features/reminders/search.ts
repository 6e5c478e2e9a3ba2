import { inArray } from 'drizzle-orm';
import { reminders } from '../../storage/schema/reminders';
import type { SearchSource } from '../../storage/search';

const { id, title, body } = reminders;

export const reminderSearch: SearchSource = {
  kind: 'reminder',
  read: (db, ids) => db.select({ id, title, body }).from(reminders).where(inArray(id, ids)),
};

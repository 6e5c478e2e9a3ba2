import { and, inArray, isNull } from 'drizzle-orm';
import { contacts } from '../../storage/schema/contacts';
import type { SearchSource } from '../../storage/search';
import { trashable } from '../../storage/trashable';
import { isDateType, typeName } from './fields';

export const contactSearch: SearchSource = {
  kind: 'contact',
  async read(db, ids) {
    const { id, name, fields, notes } = contacts;
    const rows = await db
      .select({ id, name, fields, notes })
      .from(contacts)
      .where(and(inArray(id, ids), isNull(contacts.trashedAt)));
    return rows.map((row) => {
      const lines = row.fields
        .filter((field) => field.type !== 'KEY')
        // A date says nothing without its name. Other names would make every contact match "phone".
        .map(({ type, label, value }) =>
          isDateType(type) ? `${label || typeName(type)}: ${value}` : value,
        );
      return { id: row.id, title: row.name, body: [...lines, row.notes].join('\n') };
    });
  },
};

export const contactTrash = trashable(contacts, contacts.name, contactSearch);

import { and, inArray, isNull } from 'drizzle-orm';
import { contacts, type ContactField } from '../../storage/schema/contacts';
import type { SearchSource } from '../../storage/search';
import { trashable } from '../../storage/trashable';
import { isDateType, typeName } from './fields';

/** The name without the honorific prefix, such as "Dr.", that its vCard declared. */
export function getSortName({ name, nameParts }: { name: string; nameParts: string[] }): string {
  const [, , , honorific] = nameParts;
  return honorific && name.startsWith(`${honorific} `) ? name.slice(honorific.length + 1) : name;
}

/** Only dates include their field name. Otherwise, every contact would match "phone". */
const formatIndexedField = ({ type, label, value }: ContactField) =>
  isDateType(type) ? `${label || typeName(type)}: ${value}` : value;

export const contactSearch: SearchSource = {
  kind: 'contact',
  async read(db, ids) {
    const rows = await db
      .select()
      .from(contacts)
      .where(and(inArray(contacts.id, ids), isNull(contacts.trashedAt)));
    return rows.map((row) => {
      const lines = row.fields.filter((field) => field.type !== 'KEY').map(formatIndexedField);
      const body = [...lines, row.notes].join('\n');
      return { id: row.id, title: row.name, sortKey: getSortName(row), body };
    });
  },
};

export const contactTrash = trashable(contacts, contacts.name, contactSearch);

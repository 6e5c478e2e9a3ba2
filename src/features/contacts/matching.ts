/** How an import tells a card that is new from one that the owner has already. */
import { differenceBy, isSubset } from 'es-toolkit';
import { v5 as namedUuid } from 'uuid';
import { toUtf8 } from '../../base/bytes';
import { fold } from '../../storage/search';
import { fieldKey, sortFields, reachesThem } from './fields';
import { ME, type Contact } from './reading';

type Person = Pick<Contact, 'name' | 'fields' | 'notes'>;

export const nameKey = ({ name }: { name: string }): string => fold(name).replace(/\s/g, '');

/** The same for the same card on any phone, so it is known again after the contact has been edited. */
export const idFor = (card: Person): string =>
  namedUuid(
    toUtf8(JSON.stringify([nameKey(card), card.fields.map(fieldKey).sort(), card.notes])),
    ME,
  );

/** A contact with what a card adds to it, or null if that is nothing. */
export function merged(contact: Person, card: Person): Omit<Person, 'name'> | null {
  const fields = differenceBy(card.fields, contact.fields, fieldKey);
  const notes = contact.notes.includes(card.notes) ? '' : card.notes;
  if (fields.length === 0 && !notes) return null;
  return {
    fields: sortFields([...contact.fields, ...fields]),
    notes: notes.includes(contact.notes) ? notes : `${contact.notes}\n\n${notes}`.trim(),
  };
}

/**
 * Whether a card and a contact of the same name are one person. One of them must have all the phones
 * and e-mails of the other: two people who share a name and a switchboard stay apart.
 */
export function samePerson(contact: Person, card: Person): boolean {
  const ways = (person: Person) => person.fields.filter(reachesThem).map(fieldKey);
  const [known, given] = [ways(contact), ways(card)];
  if (known.length === 0 || given.length === 0) return merged(contact, card) === null;
  return isSubset(known, given) || isSubset(given, known);
}

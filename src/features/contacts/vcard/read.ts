/** What the properties of a vCard mean. */
import { uniq, uniqBy } from 'es-toolkit';
import type { ContactField } from '../../../storage/schema/contacts';
import { sortFields, isDateType } from '../fields';
import { vcardFailure } from './failures';
import { appleLabel, labelFrom } from './labels';
import { splitValue, unescapeText, type Property } from './properties';
import { splitCards, type RawCard } from './split-cards';

export interface Card {
  name: string;
  nameParts: string[];
  fields: ContactField[];
  notes: string;
  groups: string[];
  /** As base64. */
  photo?: string;
}

export interface ReadCard extends Card, Pick<RawCard, 'error' | 'progress'> {
  uid: string;
  /** Only on a card that stands for a group: the uids of its members. */
  members?: string[];
  /** What could not be taken from a card that is otherwise sound. */
  warnings: unknown[];
}

/** Properties that are read into something other than a field. */
const NOT_A_FIELD =
  /^(?:FN|N|NOTE|CATEGORIES|UID|X-ABLABEL|(?:X-ADDRESSBOOKSERVER-)?(?:KIND|MEMBER))$/;
/** What programs note for themselves, and says nothing of the person. */
const BOOKKEEPING =
  /^(?:VERSION|PRODID|REV|CREATED|PROFILE|NAME|CLASS|MAILER|SORT-STRING|CLIENTPIDMAP|X-AB(?:ADR|UID|SHOWAS)|X-IMAGE(?:TYPE|HASH)|X-SHARED-PHOTO.*|X-ADDRESSING-GRAMMAR|VND-63-.*|X-MS-(?:OL-.*|CARDPICTURE)|X-MOZILLA-HTML|X-EVOLUTION-FILE-AS|X-COUCHDB-.*|X-IRMC-.*)$/;

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
const joined = (parts: (string | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

function valueOf({ name, value, params, binary }: Property): Pick<ContactField, 'value' | 'parts'> {
  if (binary) return { value: value.replace(/\s/g, '') };
  if (name === 'ORG' || name === 'ADR') {
    const parts = splitValue(value, ';');
    if (name === 'ORG') return { value: joined(parts, ', '), parts };
    const town = joined([joined(parts.slice(3, 5), ', '), parts[5]], ' ');
    const address = joined([...parts.slice(0, 3), town, ...parts.slice(6)], '\n');
    const printed = unescapeText(params.get('LABEL') ?? '').replace(/\^n/g, '\n');
    return address ? { value: address, parts } : { value: printed };
  }
  if (name === 'X-ANDROID-CUSTOM') return { value: splitValue(value, ';')[1] ?? '' };
  const text = unescapeText(value);
  if (name === 'TEL' || name === 'EMAIL')
    return { value: oneLine(text.replace(/^(?:tel|mailto):/i, '').replace(/;ext=/i, ' ext. ')) };
  if (!isDateType(name)) return { value: text };
  const day = text.replace(/^(\d{4}|-)-?(\d\d)-?(\d\d)(?:T00:?00.*)?$/, '$1-$2-$3');
  // Apple writes a birthday without a year as one in 1604.
  return { value: day.replace(/^1604-/, '--') };
}

const ANDROID_TYPES = new Map([
  ['nickname', 'NICKNAME'],
  ['contact_event', 'X-ABDATE'],
  ['relation', 'X-ABRELATEDNAMES'],
]);

function typeOf({ name, value }: Property): string {
  if (name !== 'X-ANDROID-CUSTOM') return name === 'LABEL' ? 'ADR' : name;
  return ANDROID_TYPES.get(/\/(\w+);/.exec(value)?.[1] ?? '') ?? 'X-OTHER';
}

function fieldsOf(properties: Property[]): ContactField[] {
  const labels = new Map(
    properties
      .filter(({ name, group }) => name === 'X-ABLABEL' && group)
      .map(({ group, value }) => [group, appleLabel(unescapeText(value))]),
  );
  const labelOf = ({ group, params, types }: Property) =>
    oneLine(params.get('X-SERVICE-TYPE') ?? labels.get(group) ?? labelFrom(types));
  // A LABEL is an address as printed, and mostly repeats an ADR.
  const addresses = new Set(
    properties.filter((one) => one.name === 'ADR' && valueOf(one).value).map(labelOf),
  );
  const fields = properties
    .filter(({ name, binary }) => !NOT_A_FIELD.test(name) && (!binary || name === 'KEY'))
    .filter((one) => one.name !== 'LABEL' || !addresses.has(labelOf(one)))
    .map((one) => ({ type: typeOf(one), label: labelOf(one), ...valueOf(one) }))
    .filter((field) => field.value);
  return sortFields(uniqBy(fields, (field) => JSON.stringify(field)));
}

/** Google puts every exported contact in this category. */
const GOOGLE_DEFAULT_CATEGORY = /^(?:\* )?myContacts$/;

/** The formatted name, else the structured name, else the first identifying field. May be empty. */
function selectDisplayName(formattedNames: string[], nameParts: string[], fields: ContactField[]) {
  const [family, given, middle, prefix, suffix] = nameParts;
  const candidates = [
    ...formattedNames,
    joined([prefix, given, middle, family, suffix], ' '),
    ...['ORG', 'NICKNAME', 'EMAIL', 'TEL'].map(
      (type) => fields.find((field) => field.type === type)?.value ?? '',
    ),
  ];
  return candidates.map(oneLine).find(Boolean) ?? '';
}

function validateName(name: string): unknown {
  if (!name) return vcardFailure('emptyCard');
  return name.includes('\ufffd') ? vcardFailure('garbledName') : undefined;
}

function convertCard(rawCard: RawCard): ReadCard {
  const properties = rawCard.properties.filter(({ name }) => !BOOKKEEPING.test(name));
  const textProperties = properties.filter(({ name, binary }) => !binary || name === 'KEY');
  const media = properties.filter(({ name, binary, value }) => binary && name !== 'KEY' && value);
  const getValues = (propertyName: string) =>
    textProperties
      .filter(({ name }) => name === propertyName || name === `X-ADDRESSBOOKSERVER-${propertyName}`)
      .map(({ value }) => value);
  const getUids = (propertyName: string) =>
    getValues(propertyName).map((uid) => uid.replace(/^urn:uuid:/i, '').trim());

  const fields = fieldsOf(properties);
  const nameParts = splitValue(getValues('N')[0] ?? '', ';');
  const notes = joined(uniq(getValues('NOTE').map(unescapeText)), '\n\n');
  const photo =
    media.find(({ name }) => name === 'PHOTO') ?? media.find(({ name }) => name === 'LOGO');
  const fallbackName = fields.length > 0 || notes || photo ? 'No name' : '';
  const name =
    selectDisplayName(getValues('FN').map(unescapeText), nameParts, fields) || fallbackName;
  const warnings = [
    textProperties.some(({ value }) => value.includes('\ufffd')) && vcardFailure('garbledText'),
    media.some((property) => property !== photo) && vcardFailure('mediaLeftOut'),
  ];
  return {
    name,
    nameParts: nameParts.some(Boolean) ? nameParts : [],
    fields,
    notes,
    groups: getValues('CATEGORIES')
      .flatMap((value) => splitValue(value, ',').map(oneLine))
      .filter((group) => group && !GOOGLE_DEFAULT_CATEGORY.test(group)),
    photo: photo?.value,
    uid: getUids('UID')[0] ?? '',
    members: /^group/i.test(getValues('KIND')[0] ?? '') ? getUids('MEMBER') : undefined,
    error: rawCard.error ?? validateName(name),
    warnings: warnings.filter(Boolean),
    progress: rawCard.progress,
  };
}

/** Yields each card of `file`. An invalid card has an `error`, and does not end the iteration. */
export function* readCards(file: Uint8Array): Generator<ReadCard> {
  for (const rawCard of splitCards(file)) yield convertCard(rawCard);
}

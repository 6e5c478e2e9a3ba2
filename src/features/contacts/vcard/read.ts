/** What the properties of a vCard mean. */
import { sumBy, uniq, uniqBy } from 'es-toolkit';
import type { ContactField } from '../../../storage/schema/contacts';
import { inCardOrder, isDateType } from '../fields';
import { MAX_CARD_TEXT, vcardFailure } from './failures';
import { appleLabel, labelFrom } from './labels';
import { rawCardsOf, splitValue, unescapeText, type Property, type RawCard } from './properties';

export interface Card {
  name: string;
  nameParts: string[];
  fields: ContactField[];
  notes: string;
  groups: string[];
  /** As base64. */
  photo?: string;
}

export interface ReadCard extends Card, Pick<RawCard, 'error' | 'share'> {
  uid: string;
  /** Only on a card that stands for a group: the uids of its members. */
  members?: string[];
  /** What could not be taken from a card that is otherwise sound. */
  losses: unknown[];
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
  return inCardOrder(uniqBy(fields, (field) => JSON.stringify(field)));
}

function cardOf({ properties: all, error, share }: RawCard): ReadCard {
  const properties = all.filter(({ name }) => !BOOKKEEPING.test(name));
  const texts = properties.filter(({ name, binary }) => !binary || name === 'KEY');
  const media = properties.filter(({ name, binary, value }) => binary && name !== 'KEY' && value);
  const values = (wanted: string) =>
    texts
      .filter(({ name }) => name === wanted || name === `X-ADDRESSBOOKSERVER-${wanted}`)
      .map(({ value }) => value);
  const uids = (name: string) => values(name).map((uid) => uid.replace(/^urn:uuid:/i, '').trim());

  const fields = fieldsOf(properties);
  const nameParts = values('N')
    .slice(0, 1)
    .flatMap((value) => splitValue(value, ';'));
  const [family, given, middle, prefix, suffix] = nameParts;
  const notes = joined(uniq(values('NOTE').map(unescapeText)), '\n\n');
  const photo =
    media.find(({ name }) => name === 'PHOTO') ?? media.find(({ name }) => name === 'LOGO');
  const names = [
    ...values('FN').map(unescapeText),
    joined([prefix, given, middle, family, suffix], ' '),
    ...['ORG', 'NICKNAME', 'EMAIL', 'TEL'].map(
      (type) => fields.find((field) => field.type === type)?.value ?? '',
    ),
    fields.length > 0 || notes || photo ? 'No name' : '',
  ];
  const name = names.map(oneLine).find(Boolean) ?? '';
  const problems = [
    error,
    sumBy(texts, ({ value }) => value.length) > MAX_CARD_TEXT && vcardFailure('cardTooLarge'),
    name.includes('\ufffd') && vcardFailure('garbledName'),
    !name && vcardFailure('emptyCard'),
  ];
  const losses = [
    texts.some(({ value }) => value.includes('\ufffd')) && vcardFailure('garbledText'),
    media.some((one) => one !== photo) && vcardFailure('mediaLeftOut'),
  ];
  return {
    name,
    nameParts: nameParts.some(Boolean) ? nameParts : [],
    fields,
    notes,
    groups: values('CATEGORIES').flatMap((value) =>
      splitValue(value, ',').map(oneLine).filter(Boolean),
    ),
    photo: photo?.value,
    uid: uids('UID')[0] ?? '',
    members: /^group/i.test(values('KIND')[0] ?? '') ? uids('MEMBER') : undefined,
    error: problems.find(Boolean),
    losses: losses.filter(Boolean),
    share,
  };
}

/** Each card of a file, one at a time. A bad card has an `error`, and does not stop the rest. */
export function* readCards(file: Uint8Array): Generator<ReadCard> {
  for (const raw of rawCardsOf(file)) yield cardOf(raw);
}

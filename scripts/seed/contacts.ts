import { faker } from '@faker-js/faker/locale/en_GB';
import { ME, saveContact, saveGroup } from '../../src/features/contacts';
import type { Space } from '../../src/storage/space';
import { drawPortrait, type Portrait } from './portraits';
import type { SeedSize } from './sizes';
import { runInTransaction } from './space';

interface SampleContact {
  id?: string;
  name: string;
  group?: 'family' | 'health' | 'work';
  notes?: string;
  portrait?: Portrait;
}

const SAMPLE_CONTACTS: SampleContact[] = [
  { id: ME, name: 'Alex Marsh', portrait: { skin: 'light', hair: 'brown' } },
  {
    name: 'Margaret Marsh',
    group: 'family',
    notes: 'Mum. Allergic to penicillin. The neighbour at number 9 has a spare key.',
    portrait: { skin: 'light', hair: 'grey', longHair: true },
  },
  { name: 'Tom Marsh', group: 'family', portrait: { skin: 'light', hair: 'black' } },
  {
    name: 'Dr Ngozi Okafor',
    group: 'health',
    notes: 'Mum’s GP. The surgery takes calls from 08:00.',
    portrait: { skin: 'dark', hair: 'black', longHair: true },
  },
  { name: 'Quayside Pharmacy', group: 'health', notes: 'Repeat prescriptions take two days.' },
  {
    name: 'Hannah Lindqvist',
    group: 'work',
    notes: 'Investigations editor.',
    portrait: { skin: 'light', hair: 'brown', longHair: true },
  },
  {
    name: 'Priya Raman',
    group: 'work',
    notes: 'Media lawyer. Call at any hour if detained.',
    portrait: { skin: 'medium', hair: 'black', longHair: true },
  },
  { name: 'Karim Haddad', group: 'work', portrait: { skin: 'medium', hair: 'black' } },
  { name: 'Mei Chen', group: 'work', notes: 'Data desk.' },
  { name: 'Inês Carvalho', notes: 'Has the keys to the flat in Lisbon.' },
  { name: 'Owen Pritchard', notes: 'Plumber.' },
  { name: 'Samuel Adeyemi', portrait: { skin: 'dark', hair: 'grey' } },
];

const GROUPED_SHARE = 0.3;

/** The number range and the domain are reserved for fiction and documentation. */
function generateFields(name: string) {
  const localPart = faker.helpers.slugify(name).toLowerCase().replaceAll('-', '.');
  return [
    { type: 'TEL', label: 'Mobile', value: `+44 7700 900${faker.string.numeric(3)}` },
    { type: 'EMAIL', label: '', value: `${localPart}@example.org` },
  ];
}

async function addGeneratedContacts(space: Space, count: number, groupId: string) {
  for (let index = 0; index < count; index++) {
    const name = `${faker.person.firstName()} ${faker.person.lastName()}`;
    await saveContact(space, {
      name,
      fields: generateFields(name),
      notes: `${faker.person.jobType()} at ${faker.company.name()}.`,
      groupIds: faker.datatype.boolean(GROUPED_SHARE) ? [groupId] : [],
    });
  }
}

export async function seedContacts(space: Space, { contactCount }: SeedSize) {
  const groupIds = {
    family: await saveGroup(space, 'Family'),
    health: await saveGroup(space, 'Health'),
    work: await saveGroup(space, 'Work'),
  };
  await runInTransaction(space, (batch) =>
    addGeneratedContacts(batch, contactCount, groupIds.work),
  );
  for (const { id, name, group, notes = '', portrait } of SAMPLE_CONTACTS) {
    const draft = {
      name,
      notes,
      fields: generateFields(name),
      groupIds: group ? [groupIds[group]] : [],
      face: portrait && { jpeg: await drawPortrait(portrait) },
    };
    await saveContact(space, draft, id);
  }
}

import { beforeEach, describe, expect, test } from 'vitest';
import {
  contactTrash,
  countGroupMembers,
  deleteGroup,
  findContact,
  listContactIds,
  listContacts,
  listGroups,
  ME,
  removeFromGroup,
  saveContact,
  saveGroup,
} from '.';
import { createContactDraft, createField } from '../../../test/support/contacts';
import { ALL, unlockedPhone } from '../../../test/support/phone';

let space;

beforeEach(async () => {
  ({ space } = await unlockedPhone());
});

const addContact = (name, overrides, id) =>
  saveContact(space, createContactDraft(name, overrides), id);

async function listRows(filter = {}, page = ALL) {
  const rows = await listContacts(space, page, filter, false);
  return rows.map(({ section, contact }) => `${section}: ${contact.name}`);
}

describe('saving', () => {
  test('trims values and drops empty fields', async () => {
    const fields = [createField('EMAIL', ' '), createField('TEL', ' 555 0100 ')];
    expect(await findContact(space, await addContact(' Ada ', { fields }), false)).toMatchObject({
      name: 'Ada',
      fields: [createField('TEL', '555 0100')],
    });
  });

  test('rejects a blank name', async () => {
    await expect(addContact(' ')).rejects.toThrow('Enter a name.');
  });
});

describe('listing', () => {
  test('sorts by name, ignoring case and accents', async () => {
    for (const name of ['zoe', 'Émile', 'Eva', '112']) await addContact(name);
    expect(await listRows()).toEqual(['#: 112', 'E: Émile', 'E: Eva', 'Z: zoe']);
  });

  test('excludes the Me card', async () => {
    await addContact('Ada', {}, ME);
    expect(await listRows()).toEqual([]);
  });

  test('a query matches a phone number in any format', async () => {
    await addContact('Ada', { fields: [createField('TEL', '+44 (0)20 7946 0958')] });
    await addContact('Bo');
    expect(await listRows({ query: '0207946' })).toEqual([': Ada']);
  });

  test('listContactIds returns the matches of a query, without the Me card', async () => {
    const id = await addContact('Ada');
    await addContact('Adam', {}, ME);
    await addContact('Bo');
    expect(await listContactIds(space, { query: 'ada' })).toEqual([id]);
  });

  test('a query does not match a trashed contact', async () => {
    await contactTrash.put(space, [await addContact('Ada')]);
    expect(await listRows({ query: 'ada' })).toEqual([]);
  });
});

describe('groups', () => {
  let deskId;
  let familyId;
  let adaId;
  let cyId;

  beforeEach(async () => {
    familyId = await saveGroup(space, 'Family');
    deskId = await saveGroup(space, 'Desk');
    await addContact('Bo', { groupIds: [familyId] });
    adaId = await addContact('Ada', { groupIds: [deskId, familyId] });
    cyId = await addContact('Cy');
  });

  test('lists a contact under each of its groups', async () => {
    expect(await listRows()).toEqual(['Desk: Ada', 'Family: Ada', 'Family: Bo', 'No group: Cy']);
  });

  test('paginates across groups', async () => {
    expect(await listRows({}, { offset: 2, limit: 2 })).toEqual(['Family: Bo', 'No group: Cy']);
  });

  test('renaming a group keeps its members', async () => {
    await saveGroup(space, 'Bureau', deskId);
    expect(await listRows()).toContain('Bureau: Ada');
  });

  test('rejects a duplicate name, ignoring case', async () => {
    await expect(saveGroup(space, ' family ')).rejects.toMatchObject({ code: 'nameTaken' });
  });

  test('deleting a group keeps its contacts', async () => {
    await deleteGroup(space, { id: familyId, name: 'Family' });
    expect(await listRows()).toEqual(['Desk: Ada', 'No group: Bo', 'No group: Cy']);
  });

  test('a draft that names a deleted group is saved without it', async () => {
    await deleteGroup(space, { id: familyId, name: 'Family' });
    const id = await addContact('Di', { groupIds: [familyId, deskId] });
    expect((await findContact(space, id, false)).groupIds).toEqual([deskId]);
  });

  test('undoing a group deletion restores its members', async () => {
    const expected = await listRows();
    const undoDeletion = await deleteGroup(space, (await listGroups(space))[1]);
    await undoDeletion();
    expect(await listRows()).toEqual(expected);
  });

  test('removing a member leaves its other groups', async () => {
    await removeFromGroup(space, familyId, [adaId]);
    expect(await listRows()).toEqual(['Desk: Ada', 'Family: Bo', 'No group: Cy']);
  });

  test('undoing a removal restores only former members', async () => {
    const undoRemoval = await removeFromGroup(space, deskId, [adaId, cyId]);
    await undoRemoval();
    expect(await listRows({ groupId: deskId })).toEqual(['A: Ada']);
  });

  test('member counts exclude trashed contacts', async () => {
    await contactTrash.put(space, [adaId]);
    expect(await countGroupMembers(space)).toEqual(new Map([[familyId, 1]]));
  });
});

import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import {
  checkContact,
  findContact,
  getSortName,
  ME,
  parseFace,
  saveContact,
  serializeFace,
  sortFields,
  typeName,
  type Contact,
  type ContactDraft,
  type DraftField,
  type SerializedFace,
} from '..';
import { today } from '../../../base/calendar';
import { useForm } from '../../../shell/form';
import { useLive } from '../../../shell/live';
import type { Routes, ScreenProps } from '../../../shell/routes';
import { useRevealed, useSpace } from '../../../shell/session';
import { Button, Screen, TextField, useDialogs } from '../../../ui';
import { FieldEditor } from './FieldEditor';
import { GroupChips } from './GroupChips';
import { PhotoPicker } from './PhotoPicker';

/** The form always starts with at least one field of each of these types. */
const DEFAULT_FIELD_TYPES = ['TEL', 'EMAIL'];
const ADDABLE_FIELD_TYPES = [
  ...DEFAULT_FIELD_TYPES,
  'IMPP',
  'ORG',
  'TITLE',
  'ADR',
  'URL',
  'NICKNAME',
  'BDAY',
];

type KeyedField = DraftField & { key: string };

interface FormDraft extends Omit<ContactDraft, 'face'> {
  fields: KeyedField[];
  face?: SerializedFace;
}

function createDraft(contact: Contact | null, groupId?: string): FormDraft {
  const { name = '', notes = '', fields = [], groupIds = groupId ? [groupId] : [] } = contact ?? {};
  const emptyFields = DEFAULT_FIELD_TYPES.filter(
    (type) => !fields.some((field) => field.type === type),
  ).map((type) => ({ type, label: '', value: '' }));
  const keyedFields = [...fields, ...emptyFields].map((field, index) => ({
    ...field,
    key: String(index),
  }));
  return { name, notes, groupIds, fields: sortFields(keyedFields) };
}

/** "Phone" for the first field of its type in `fields`, then "Phone 2" and so on. */
function getFieldName(field: KeyedField, fields: KeyedField[]): string {
  const ordinal = fields.filter(({ type }) => type === field.type).indexOf(field) + 1;
  return ordinal > 1 ? `${typeName(field.type)} ${ordinal}` : typeName(field.type);
}

function getTitle(contactId: string | undefined): string {
  if (contactId === ME) return 'Your own card';
  return contactId ? 'Edit contact' : 'New contact';
}

function ContactForm({
  id,
  groupId,
  contact,
}: Routes['EditContact'] & { contact: Contact | null }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const form = useForm<FormDraft>(createDraft(contact, groupId), checkContact);
  const [addedFieldKey, setAddedFieldKey] = useState<string>();
  const { name, fields, groupIds, face: serializedFace } = form.draft;
  const face = useMemo(() => serializedFace && parseFace(serializedFace), [serializedFace]);

  async function addField() {
    const options = ADDABLE_FIELD_TYPES.map((type) => ({ value: type, label: typeName(type) }));
    const type = await dialogs.choose({ title: 'Add a field', options });
    if (!type) return;
    const value = type === 'BDAY' ? today(space.clock) : '';
    const field = { key: space.newId(), type, label: '', value };
    setAddedFieldKey(field.key);
    form.change({ fields: sortFields([...fields, field]) });
  }

  function updateField(key: string, changes: Partial<DraftField>) {
    form.change({
      fields: fields.map((field) => (field.key === key ? { ...field, ...changes } : field)),
    });
  }

  function removeField(key: string) {
    form.change({ fields: fields.filter((field) => field.key !== key) });
  }

  async function submitForm() {
    if (!form.validate()) return;
    await saveContact(space, { ...form.draft, face }, id);
    form.leave();
  }

  return (
    <Screen title={getTitle(id)} footer={<Button label="Save" onPress={submitForm} />}>
      <PhotoPicker
        name={getSortName({ name, nameParts: contact?.nameParts ?? [] })}
        face={face}
        savedBlobId={contact?.faceBlobId}
        onChange={(update) => form.change({ face: serializeFace(update) })}
      />
      <TextField label="Name" autoCapitalize="words" autoFocus={!contact} {...form.text('name')} />
      {fields.map((field) => (
        <FieldEditor
          key={field.key}
          name={getFieldName(field, fields)}
          field={field}
          showError={Boolean(form.errors.fields)}
          autoFocus={field.key === addedFieldKey}
          onChange={(changes) => updateField(field.key, changes)}
          onRemove={() => removeField(field.key)}
        />
      ))}
      <Button kind="secondary" label="Add a field" icon={Plus} onPress={addField} />
      {id !== ME && (
        <GroupChips selectedIds={groupIds} onChange={(ids) => form.change({ groupIds: ids })} />
      )}
      <TextField multiline label="Notes" {...form.text('notes')} />
    </Screen>
  );
}

export function EditContactScreen({ route }: ScreenProps<'EditContact'>) {
  const contact = useLive(findContact, route.params.id ?? '', useRevealed());
  if (contact === undefined) return <Screen title={getTitle(route.params.id)} />;
  return <ContactForm {...route.params} contact={contact} />;
}

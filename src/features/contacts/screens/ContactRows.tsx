import { getSortName, ME, reachesThem, type Contact, type ListedContact } from '..';
import { useAppNavigation } from '../../../shell/routes';
import type { Selection } from '../../../shell/selection';
import { CheckRow, Highlighted, ListRow, Section, Text } from '../../../ui';
import { Avatar } from './Avatar';

/** The organisation, else the first phone or e-mail. A value equal to the name is skipped. */
function getSubtitle({ name, fields }: Contact): string | undefined {
  const candidates = fields.filter(({ value }) => value !== name);
  return (candidates.find(({ type }) => type === 'ORG') ?? candidates.find(reachesThem))?.value;
}

export function ContactRow({ item, selection }: { item: ListedContact; selection: Selection }) {
  const navigation = useAppNavigation();
  const { contact, hit } = item;
  const { id, name, faceBlobId } = contact;
  const content = {
    leading: <Avatar name={getSortName(contact)} blobId={faceBlobId} />,
    title: hit ? <Highlighted spans={hit.markedTitle} /> : name,
    detail: hit?.snippet.some((span) => span.marked) ? (
      <Highlighted spans={hit.snippet} />
    ) : (
      getSubtitle(contact)
    ),
    lines: 1,
  };
  const toggleSelection = id === ME ? undefined : () => selection.toggle(id);
  return selection.active && toggleSelection ? (
    <CheckRow {...content} value={selection.has(id)} onChange={toggleSelection} />
  ) : (
    <ListRow
      {...content}
      onPress={() => navigation.navigate('Contact', { id })}
      onLongPress={toggleSelection}
    />
  );
}

export function MeCard({ me }: { me: Contact | null }) {
  const navigation = useAppNavigation();
  return (
    <Section>
      <ListRow
        leading={<Avatar name={me ? getSortName(me) : ''} blobId={me?.faceBlobId} size={56} />}
        title={<Text variant="strong">{me?.name ?? 'Me'}</Text>}
        detail={me ? 'Me' : 'Add your own details'}
        lines={2}
        onPress={() => navigation.navigate(me ? 'Contact' : 'EditContact', { id: ME })}
      />
    </Section>
  );
}

import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { contactSearch, contactTrash } from '../../features/contacts';
import { ContactImporter } from '../../features/contacts/screens/ContactImporter';
import { ContactScreen } from '../../features/contacts/screens/ContactScreen';
import { ContactsScreen } from '../../features/contacts/screens/ContactsScreen';
import { EditContactScreen } from '../../features/contacts/screens/EditContactScreen';
import { GroupsScreen } from '../../features/contacts/screens/GroupsScreen';
import type { Feature } from '../feature';

export const contacts: Feature = {
  screens: {
    Contacts: ContactsScreen,
    Contact: ContactScreen,
    EditContact: EditContactScreen,
    ContactGroups: GroupsScreen,
  },
  tile: { route: 'Contacts', icon: UsersRound, tint: 'blue' },
  Resident: ContactImporter,
  trash: { source: contactTrash, icon: UserRound },
  search: contactSearch,
};

export { exportContacts } from './exporting';
export { isDateType, linkTo, reachesThem, typeName } from './fields';
export { addToGroup, deleteGroup, listGroups, saveGroup, type Group } from './groups';
export { importContacts, type ImportReport } from './importing';
export {
  findContact,
  findContacts,
  listContactIds,
  listContacts,
  ME,
  type Contact,
  type ContactFilter,
  type ListedContact,
} from './reading';
export {
  checkContact,
  checkField,
  clearMe,
  faceFrom,
  saveContact,
  type ContactDraft,
  type DraftField,
} from './saving';
export { contactSearch, contactTrash } from './search';

export { formatFieldValue, parseFieldDate } from './dates';
export { exportContacts } from './exporting';
export { reachesThem, sortFields, typeName } from './fields';
export {
  addToGroup,
  countGroupMembers,
  deleteGroup,
  listGroups,
  removeFromGroup,
  saveGroup,
  type Group,
} from './groups';
export { importContacts, type ImportReport } from './importing';
export {
  findContact,
  findContacts,
  listContactIds,
  listContacts,
  ME,
  type Contact,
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
  type FaceUpdate,
} from './saving';
export { contactSearch, contactTrash } from './search';
export { buildContactUri, type UriScheme } from './uris';

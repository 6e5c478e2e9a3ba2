export { formatFieldValue, parseFieldDate } from './dates';
export { exportContacts } from './exporting';
export {
  createFaceJpeg,
  findVaultFaces,
  parseFace,
  serializeFace,
  type FaceUpdate,
  type SerializedFace,
} from './faces';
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
  saveContact,
  type ContactDraft,
  type DraftField,
} from './saving';
export { contactSearch, contactTrash, getSortName } from './search';
export { buildContactUri, type UriScheme } from './uris';

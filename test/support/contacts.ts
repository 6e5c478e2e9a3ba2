/** One vCard with CRLF line endings. */
export const buildVcard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

export const createField = (type, value, label = '') => ({ type, label, value });

export const createContactDraft = (name, overrides = {}) => ({
  name,
  notes: '',
  fields: [],
  groupIds: [],
  ...overrides,
});

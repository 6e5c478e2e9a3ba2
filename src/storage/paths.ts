export const INSTALL_FOLDER = 'install';
export const SPACES_FOLDER = 'spaces';
/** Spaces whose slot the key store lost. They are kept, since the loss may be passing. */
export const KEYLESS_FOLDER = 'keyless';
/** Spaces on their way out. One rename takes a space away, however many files it has. */
export const DISCARDED_FOLDER = 'discarded';

export const spaceFolder = (spaceId: string): string => `${SPACES_FOLDER}/${spaceId}`;
export const databasePath = (spaceId: string): string => `${spaceFolder(spaceId)}/records.db`;
export const blobFolder = (spaceId: string): string => `${spaceFolder(spaceId)}/blobs`;

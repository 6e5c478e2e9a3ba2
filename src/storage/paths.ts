export const INSTALL_FOLDER = 'install';
export const SPACES_FOLDER = 'spaces';
/** Spaces on their way out. One rename takes a space away, however many files it has. */
export const DISCARDED_FOLDER = 'discarded';

export const spaceFolder = (spaceId: string): string => `${SPACES_FOLDER}/${spaceId}`;
export const databasePath = (spaceId: string): string => `${spaceFolder(spaceId)}/records.db`;
export const blobFolder = (spaceId: string): string => `${spaceFolder(spaceId)}/blobs`;
/** What the locked app leaves for a space. It is kept apart, so that a closed space's files never change. */
export const pendingFolder = (spaceId: string): string => `pending/${spaceId}`;

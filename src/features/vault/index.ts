export { addFile, addSealedFile } from './adding';
export { canClean, cleanedCopy, exportItems, type ExportMode } from './exporting';
export {
  createFolder,
  deleteFolder,
  findFolder,
  listFolders,
  renameFolder,
  setFolderHidden,
  type Folder,
} from './folders';
export { pruneFolders, reviveFolder } from './folder-tree';
export { importFiles, type ImportedFile } from './importing';
export { findItems, listItems, moveItems, renameItem, searchItems, type VaultItem } from './items';
export { getFolderLabel } from './names';
export { getItemWindow, listItemIds, type Sort } from './ordering';
export { deleteOriginals, verifyImported } from './originals';
export { fileSearch, inPlainSight } from './search';
export { readSort, saveSort } from './sort';
export { fileTrash, trashItems } from './trash';
export { dismissUnfinished, listUnfinished } from './unfinished';
export { MAX_PHOTO_BYTES, type Vault } from './vault';

export { addFile, addSealedFile } from './adding';
export {
  concealDestination,
  getFolderLabel,
  hideFolder,
  isConcealed,
  isFolderConcealed,
  redactFailures,
  type FileFailure,
} from './concealment';
export { canClean, cleanedCopy, exportItems, type ExportMode } from './exporting';
export {
  browseFolder,
  createFolder,
  deleteFolder,
  findFolder,
  listFolders,
  renameFolder,
  ROOT_FOLDER,
  setFolderHidden,
  type Destination,
  type Folder,
} from './folders';
export { pruneFolders, reviveFolder } from './folder-tree';
export { hasImportJob, runImportJob } from './import-job';
export { importFiles, type ImportedFile } from './importing';
export {
  getItemWindow,
  getViewerWindow,
  getWindowOffset,
  resolvePosition,
  type ItemPosition,
} from './item-window';
export {
  findItems,
  listItems,
  moveItems,
  renameItem,
  searchItemIds,
  searchItems,
  type VaultItem,
} from './items';
export { listItemIds, type Sort } from './ordering';
export { deleteOriginals, verifyImported } from './originals';
export { fileSearch, inPlainSight } from './search';
export { readSort, saveSort } from './sort';
export { fileTrash, trashItems } from './trash';
export { dismissUnfinished, listUnfinished } from './unfinished';
export { MAX_PHOTO_BYTES, type Vault } from './vault';

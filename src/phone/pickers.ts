import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { system } from '../../modules/toolkit-system';
import type { PickedFile, PickedFolder, Pickers } from '../device/pickers';
import { openReader, writerOf } from './file-handles';
import { promised } from './promised';

/** How Android and iOS say that the owner closed the folder picker. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** iOS hands over a copy. Android hands over the original, which must never be deleted here. */
const pickedFile = (uri: string, name: string, original: string | null): PickedFile => ({
  name,
  original,
  open: () => promised(() => openReader(new File(uri))),
  release: () => (Platform.OS === 'ios' ? system.remove(uri) : Promise.resolve()),
});

async function pickDocuments(type: string[], multiple: boolean) {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false });
  return assets ?? [];
}

type Gallery = Pick<Pickers, 'gallery' | 'deleteOriginals'>;

/** The document picker, unlike the photo picker, needs no copy and lets an original be deleted. */
const androidGallery: Gallery = {
  async gallery({ multiple, videos }) {
    const assets = await pickDocuments(videos ? ['image/*', 'video/*'] : ['image/*'], multiple);
    return assets.map(({ uri, name }) => pickedFile(uri, name, uri));
  },
  async deleteOriginals(originals) {
    const gone: string[] = [];
    for (const uri of originals) {
      const [{ status }] = await Promise.allSettled([system.remove(uri)]);
      if (status === 'fulfilled') gone.push(uri);
    }
    return gone;
  },
};

const iosGallery: Gallery = {
  async gallery({ multiple, videos }) {
    // Not linked on Android.
    const picker = await import('expo-image-picker');
    const { assets } = await picker.launchImageLibraryAsync({
      mediaTypes: videos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: multiple,
      // Only with both of these is a photo copied as it is, and not encoded again.
      quality: 1,
      preferredAssetRepresentationMode:
        picker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, assetId }) =>
      pickedFile(uri, fileName ?? new File(uri).name, assetId ?? null),
    );
  },
  deleteOriginals: async (ids) => (ids.length > 0 ? system.deletePhotos(ids) : []),
};

const pickedFolder = async (folder: Directory): Promise<PickedFolder> => ({
  name: await system.displayName(folder.uri),
  list: () => system.list(folder.uri),
  async create(name, mime) {
    const file = folder.createFile(name, mime);
    return {
      name: await system.displayName(file.uri),
      writer: writerOf(file, FileMode.WriteOnly),
      open: () => promised(() => openReader(file)),
      remove: () => system.remove(file.uri),
    };
  },
});

function unlessCancelled(error: unknown): null {
  if (CANCELLED.includes((error as { code: string }).code)) return null;
  throw error;
}

export const pickers: Pickers = {
  ...(Platform.OS === 'ios' ? iosGallery : androidGallery),
  async files({ multiple }) {
    const assets = await pickDocuments(['*/*'], multiple);
    return assets.map(({ uri, name }) => pickedFile(uri, name, null));
  },
  folder: () => Directory.pickDirectoryAsync().then(pickedFolder, unlessCancelled),
  sweep: () => system.forgetPicks(),
};

import { hash } from 'node:crypto';
import { faker } from '@faker-js/faker/locale/en_GB';
import { chunk, range } from 'es-toolkit';
import { sourceOf } from '../../src/base/bytes';
import { HOUR } from '../../src/base/calendar';
import type { Bytes } from '../../src/device/bytes';
import type { Images } from '../../src/device/media';
import { createFolder, trashItems, type Vault } from '../../src/features/vault';
import { commitFiles, stageFile } from '../../src/features/vault/adding';
import {
  createPdf,
  TENANCY_AGREEMENT,
  TENDER_SUMMARY,
  TRAVEL_INSURANCE,
  type SampleDocument,
} from './documents';
import { drawLandscape, LANDSCAPES, type Landscape } from './landscapes';
import type { SeedSize } from './sizes';
import { backdateSpace, pickPastTimestamp } from './space';

/** File contents by file name, newest first. */
type SampleFiles = Record<string, Landscape | SampleDocument>;

const TOP_LEVEL_FILES: SampleFiles = {
  'Lake at dawn.jpg': { scene: 'lake', light: 'dawn' },
  'Harbour lights.jpg': { scene: 'city', light: 'dusk' },
  'Morning walk.jpg': { scene: 'forest', light: 'mist' },
  'Sailing with Tom.jpg': { scene: 'coast', light: 'noon' },
  'Dunes.jpg': { scene: 'dunes', light: 'golden' },
  'Tenancy agreement.pdf': TENANCY_AGREEMENT,
  'Campsite.jpg': { scene: 'lake', light: 'night' },
  'The ridge.jpg': { scene: 'mountains', light: 'dawn' },
  'Last ferry.jpg': { scene: 'coast', light: 'golden' },
  'Valley.jpg': { scene: 'mountains', light: 'noon' },
  'Pines at dusk.jpg': { scene: 'forest', light: 'dusk' },
  'From the bridge.jpg': { scene: 'city', light: 'night' },
};

const FOLDERS: { name: string; hidden: boolean; files: SampleFiles }[] = [
  { name: 'Documents', hidden: false, files: { 'Travel insurance.pdf': TRAVEL_INSURANCE } },
  {
    name: 'Highlands',
    hidden: false,
    files: {
      'Loch.jpg': { scene: 'lake', light: 'noon' },
      'Summit.jpg': { scene: 'mountains', light: 'golden' },
      'Glen.jpg': { scene: 'mountains', light: 'mist' },
      'Bothy view.jpg': { scene: 'forest', light: 'night' },
    },
  },
  {
    name: 'Sources',
    hidden: true,
    files: {
      'Tender summary.pdf': TENDER_SUMMARY,
      'East quay.jpg': { scene: 'city', light: 'mist' },
    },
  },
];

const SAMPLE_INTERVAL_MS = 53 * HOUR;
const FILES_PER_COMMIT = 200;

interface SeedFile {
  name: string;
  bytes: Bytes;
  createdAt: number;
}

/** Imports `files` into the folder `folderId`, and resolves to their ids. */
async function addFiles(vault: Vault, folderId: string | null, files: SeedFile[]) {
  const { space } = vault;

  async function stageSeedFile({ name, bytes, createdAt }: SeedFile) {
    const source = sourceOf(bytes);
    const blob = await space.blobs.store(source);
    const backdatedVault = { ...vault, space: backdateSpace(space, createdAt) };
    return stageFile(backdatedVault, { id: space.newId(), name, folderId }, blob, source);
  }

  const ids: string[] = [];
  for (const batch of chunk(files, FILES_PER_COMMIT)) {
    const staged = await Promise.all(batch.map(stageSeedFile));
    await commitFiles(space, staged);
    ids.push(...staged.map(({ row }) => row.id));
  }
  return ids;
}

async function addSamples(vault: Vault, folderId: string | null, samples: SampleFiles) {
  const files = Object.entries(samples).map(async ([name, content], index) => ({
    name,
    bytes: await ('scene' in content ? drawLandscape(content) : createPdf(content)),
    createdAt: vault.space.clock.now() - (index + 1) * SAMPLE_INTERVAL_MS,
  }));
  await addFiles(vault, folderId, await Promise.all(files));
}

/** Generated photos repeat a few images, so each thumbnail is encoded only once. */
function cacheThumbnails(images: Images): Images {
  const cache = new Map<string, ReturnType<Images['toJpeg']>>();
  return {
    ...images,
    toJpeg(image, options) {
      const key = hash('sha1', image);
      const thumbnail = cache.get(key) ?? images.toJpeg(image, options);
      cache.set(key, thumbnail);
      return thumbnail;
    },
  };
}

async function addGeneratedPhotos(vault: Vault, count: number) {
  const images = await Promise.all(LANDSCAPES.slice(-count).map(drawLandscape));
  const timestamps = range(count)
    .map(() => pickPastTimestamp(vault.space))
    .sort((a, b) => a - b);
  const files = timestamps.map((createdAt, index) => ({
    name: `IMG_${1001 + index}.jpg`,
    bytes: images[index] ?? faker.helpers.arrayElement(images),
    createdAt,
  }));
  return addFiles({ ...vault, images: cacheThumbnails(vault.images) }, null, files);
}

export async function seedVault(vault: Vault, { photoCount, trashedCount }: SeedSize) {
  const generatedIds = await addGeneratedPhotos(vault, photoCount + trashedCount);
  await trashItems(vault.space, generatedIds.slice(0, trashedCount));
  for (const { name, hidden, files } of FOLDERS)
    await addSamples(
      vault,
      await createFolder(vault.space, { name, hidden, parentId: null }),
      files,
    );
  await addSamples(vault, null, TOP_LEVEL_FILES);
}

import { toBase64 } from '@exodus/bytes/base64.js';
import { toUtf8 } from '../../base/bytes';
import { throwIfCancelled } from '../../base/failure';
import { datedName } from '../../base/file-names';
import type { PickedFolder } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { inBatches } from '../../storage/batches';
import { openOutbox } from '../../storage/outbox';
import type { Space } from '../../storage/space';
import { listGroups } from './groups';
import { findContacts, type Contact } from './reading';
import { writeCard } from './vcard/write';

/** Writes contacts into one vCard file, with the faces that may be seen. Resolves to how many. */
export async function exportContacts(
  space: Space,
  ids: string[],
  revealed: boolean,
  folder: PickedFolder,
  job: Job,
): Promise<number> {
  const allGroups = await listGroups(space);
  async function cardOf(contact: Contact) {
    const { groupIds, faceBlobId } = contact;
    const groups = allGroups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
    const photo = faceBlobId ? toBase64(await space.blobs.read(faceBlobId)) : undefined;
    return writeCard({ ...contact, groups, photo });
  }

  let written = 0;
  const send = await openOutbox(folder);
  await send(`${datedName('Contacts', space.clock)}.vcf`, 'text/x-vcard', (sink) =>
    inBatches(ids, async (batch) => {
      const cards: string[] = [];
      for (const contact of await findContacts(space, batch, revealed)) {
        throwIfCancelled(job.signal);
        cards.push(await cardOf(contact));
        job.progress(++written / ids.length);
      }
      await sink.write(toUtf8(cards.join('')));
    }),
  );
  return written;
}

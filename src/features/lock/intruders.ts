import { desc, eq } from 'drizzle-orm';
import { v4 as uuid } from 'uuid';
import { sourceOf } from '../../base/bytes';
import { SECOND } from '../../base/calendar';
import { createQueue } from '../../base/queue';
import type { Device } from '../../device';
import type { Bytes } from '../../device/bytes';
import type { Page } from '../../storage/paging';
import { intruderEvents } from '../../storage/schema/intruders';
import { readSlots, type SlotPorts } from '../../storage/slots';
import type { Space } from '../../storage/space';
import { withLineage } from './lineage';
import {
  addPending,
  dropPending,
  listPending,
  readPending,
  type PendingEvent,
} from './pending-events';
import { protections } from './protections';

export type IntruderPorts = SlotPorts & Pick<Device, 'camera' | 'clock' | 'images' | 'permissions'>;
export type IntruderEvent = typeof intruderEvents.$inferSelect;

const PHOTO = { maxSide: 1280, quality: 0.8 };
const CAMERA_MS = 10 * SECOND;

async function takePhoto({ camera, files, images, permissions }: IntruderPorts) {
  const { capture } = await protections.read(files);
  if (!capture || (await permissions.status('camera')) !== 'granted') return null;
  return (await images.toJpeg(await camera.captureUnseen(), PHOTO))?.bytes ?? null;
}

/** Null also when the camera fails or does not answer. */
const photoInTime = (ports: IntruderPorts) =>
  new Promise<Bytes | null>((resolve) => {
    const giveUp = () => resolve(null);
    void takePhoto(ports).then(resolve, giveUp).then(ports.clock.after(CAMERA_MS, giveUp));
  });

/** A space that is opened while the camera is still at work takes the event in once its photo is there. */
const inTurn = createQueue();

/** Leaves an event for every space. It is on disk before its photo, so that a kill cannot undo it. */
export function recordIntruder(ports: IntruderPorts, attempts: number): Promise<void> {
  const id = uuid({ random: ports.cipher.randomBytes(16) });
  const event = { id, at: ports.clock.now(), attempts };
  const taking = photoInTime(ports);
  return inTurn(async () => {
    const { slots } = await readSlots(ports);
    await Promise.allSettled(
      slots.map(async (slot) => {
        const addPhoto = await addPending(ports, slot, event);
        const photo = await taking;
        if (photo) await addPhoto(photo);
      }),
    );
  });
}

async function log(space: Space, { photo, ...event }: PendingEvent): Promise<void> {
  if ((await space.db.$count(intruderEvents, eq(intruderEvents.id, event.id))) > 0) return;
  const blobs = photo ? [await space.blobs.store(sourceOf(photo))] : [];
  await space.write(
    (tx) => tx.insert(intruderEvents).values({ ...event, photoId: blobs[0]?.id }),
    blobs,
  );
}

/** Moves a space's pending events into its log, and deletes the copies that wait for its descendants. */
export const collectIntruders = (ports: SlotPorts, space: Space): Promise<void> =>
  inTurn(() =>
    withLineage(ports, space.key, async ({ own, descendants }) => {
      for (const { key } of descendants) await dropPending(ports.files, key.id);
      const keys = { publicKey: own.slot.publicKey, privateKey: own.secrets.privateKey };
      for (const number of await listPending(ports.files, space.id)) {
        const event = await readPending(ports, space.id, keys, number);
        if (event) await log(space, event);
      }
      await dropPending(ports.files, space.id);
    }),
  );

export const listIntruders = ({ db }: Space, { offset, limit }: Page): Promise<IntruderEvent[]> =>
  db
    .select()
    .from(intruderEvents)
    .orderBy(desc(intruderEvents.at), desc(intruderEvents.attempts))
    .limit(limit)
    .offset(offset);

export const countIntruders = async ({ db }: Space): Promise<number> => db.$count(intruderEvents);

export async function deleteIntruder(space: Space, id: string): Promise<void> {
  await space.write((tx) => tx.delete(intruderEvents).where(eq(intruderEvents.id, id)));
}

export async function clearIntruders(space: Space): Promise<void> {
  await space.write((tx) => tx.delete(intruderEvents));
}

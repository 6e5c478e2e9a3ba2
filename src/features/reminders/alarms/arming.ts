import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE } from '../../../base/calendar';
import { defineFailures } from '../../../base/failure';
import { createQueue } from '../../../base/queue';
import { occurrencesBetween, type Schedule } from '../../../base/recurrence';
import type { Device } from '../../../device';
import type { Unsubscribe } from '../../../device/system';
import type { Session } from '../../../session/session';
import { cacheOffsets } from '../timing';
import { idOf, planAlarms } from './plan';
import { lastSchedules, MOST_DELAY, readSchedules, redactSchedules } from './schedules';

type AlarmPorts = Pick<Device, 'alarms' | 'clock' | 'files' | 'lifecycle' | 'permissions'>;

const alarmFailure = defineFailures({
  alarmRefused: 'The phone refused to set an alarm, so a reminder may not ring.',
});

/** The phone has one set of alarms, so changes to it take turns. */
const inTurn = createQueue();

/**
 * Makes the system's alarms match `schedules`. With `forceRenewal`, pending alarms are set again.
 * Resolves to the timestamp up to which all alarms are set, or null if they all repeat indefinitely.
 */
async function syncAlarms(
  { alarms, clock, permissions }: AlarmPorts,
  schedules: Schedule[],
  forceRenewal: boolean,
) {
  const pendingIds = new Set(await alarms.pending());
  const now = clock.now();
  const { triggers, reach } = planAlarms(schedules, cacheOffsets(clock), now, alarms);
  // An inexact alarm can still be pending after its time, and must not be cancelled.
  const delayedTimes = schedules.flatMap(({ rule }) =>
    occurrencesBetween(rule, clock, now - MOST_DELAY, now),
  );
  const expectedIds = new Set([
    ...triggers.map(idOf),
    ...delayedTimes.map((at) => idOf({ kind: 'once', at })),
  ]);
  for (const id of pendingIds) if (!expectedIds.has(id)) await alarms.cancel(id);

  const failedIds: string[] = [];
  for (const trigger of triggers) {
    const id = idOf(trigger);
    if (pendingIds.has(id) && !forceRenewal) continue;
    await alarms.set(id, trigger).catch(() => {
      if (trigger.kind !== 'once' || trigger.at > clock.now()) failedIds.push(id);
    });
  }
  // Without the permission, failures are expected, and the screens already prompt for it.
  if (failedIds.length > 0 && (await permissions.status('notifications')) === 'granted')
    throw alarmFailure('alarmRefused');
  return reach;
}

/** What the system took into account when it armed an alarm. Once that changes, all are set anew. */
const circumstances = async ({ clock, permissions }: AlarmPorts) => [
  await permissions.status('notifications'),
  await permissions.status('exactAlarms'),
  clock.utcOffsetMinutes(clock.now()),
  Math.round((clock.now() - clock.elapsed()) / MINUTE),
];

/** Tops the alarms up at launch and at each return to the front, locked or not. */
export function keepAlarmsToppedUp(ports: AlarmPorts): Unsubscribe {
  let armedUnder: unknown;
  function topUp() {
    // Nothing may be shown while locked. The next unlock tries again, and reports what fails.
    inTurn(async () => {
      const now = await circumstances(ports);
      const schedules = await lastSchedules.read(ports.files);
      if (schedules) await syncAlarms(ports, schedules, !isEqual(now, armedUnder));
      armedUnder = now;
    }).catch(() => undefined);
  }
  topUp();
  return ports.lifecycle.onChange((state) => state === 'active' && topUp());
}

/**
 * Writes `schedules` to `lastSchedules`, and resolves to whether that succeeded. On failure it clears
 * the document, so that a locked launch cannot restore another space's alarms. The error is
 * suppressed, because it would reveal that another space has alarms.
 */
async function persistSchedules(
  files: AlarmPorts['files'],
  schedules: Schedule[],
): Promise<boolean> {
  try {
    if (!isEqual(schedules, await lastSchedules.read(files)))
      await lastSchedules.update(files, () => schedules);
    return true;
  } catch {
    await lastSchedules.clear(files).catch(() => undefined);
    return false;
  }
}

/** Holds the result of the session's latest `syncAlarms`. */
export const getScheduledUntilStore = (session: Session): StoreApi<number | null> =>
  session.single(getScheduledUntilStore, () => createStore<number | null>(() => null));

/** Replaces the system's alarms with those of the open space, and updates them after each write. */
export function followSpace(
  ports: AlarmPorts,
  session: Session,
  attempt: (work: () => Promise<void>) => void,
): Unsubscribe {
  const { space } = session;
  let appliedSchedules: Schedule[] | undefined;
  let queuedUpdate: Promise<void> | undefined;

  async function applySchedules() {
    queuedUpdate = undefined;
    const schedules = await readSchedules(space);
    if (isEqual(schedules, appliedSchedules)) return;
    appliedSchedules = undefined;
    const redacted = redactSchedules(schedules, cacheOffsets(space.clock));
    const persisted = await persistSchedules(ports.files, redacted);
    const scheduledUntil = await syncAlarms(ports, redacted, false);
    getScheduledUntilStore(session).setState(scheduledUntil);
    if (persisted) appliedSchedules = schedules;
  }

  /** Calls during a running update are coalesced into one further update. */
  const requestUpdate = () => (queuedUpdate ??= inTurn(applySchedules));

  attempt(ports.alarms.clearDelivered);
  attempt(requestUpdate);
  session.beforeClose(() => {
    // Equal schedules can need different triggers once time has passed or the time zone has changed.
    appliedSchedules = undefined;
    return requestUpdate();
  });
  return space.onWrite(() => attempt(requestUpdate));
}

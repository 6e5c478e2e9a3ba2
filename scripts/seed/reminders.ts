import { faker } from '@faker-js/faker/locale/en_GB';
import { addDays, DAY, monthOf, today, wallClock } from '../../src/base/calendar';
import {
  blankReminder,
  markDone,
  saveReminder,
  setPaused,
  type ReminderDraft,
} from '../../src/features/reminders';
import type { Space } from '../../src/storage/space';
import type { SeedSize } from './sizes';
import { backdateSpace, pickPastTimestamp, runInTransaction } from './space';

const TITLE_TEMPLATES = [
  'Call {{person.firstName}}',
  'Send the invoice to {{company.name}}',
  'Book the train to {{location.city}}',
];

const addReminder = (space: Space, fields: Partial<ReminderDraft>) =>
  saveReminder(space, { ...blankReminder(space.clock), time: '09:00', ...fields });

async function addSamples(space: Space) {
  const day = today(space.clock);
  const samples: Partial<ReminderDraft>[] = [
    { title: 'Call Mum', repeat: 'daily', time: '18:30' },
    { title: 'Check in with Hannah', repeat: 'weekly', weekdays: [1] },
    { title: 'Pay the rent', repeat: 'monthly', day: monthOf(day).from },
    { title: 'File the harbour story', day: addDays(day, 3), time: '16:00' },
    {
      title: 'Take Mum to Dr Okafor',
      body: 'Print the health report first.',
      day: addDays(day, 6),
      time: '10:20',
    },
    { title: 'Renew the press card', day: addDays(day, 41) },
  ];
  for (const sample of samples) await addReminder(space, sample);
  const pausedId = await addReminder(space, { title: 'Water the tomatoes', repeat: 'daily' });
  await setPaused(space, pausedId, true);
}

async function addDoneReminder(space: Space) {
  const dueAt = pickPastTimestamp(space);
  const fields = { title: faker.helpers.fake(TITLE_TEMPLATES), ...wallClock(space.clock, dueAt) };
  const id = await addReminder(backdateSpace(space, dueAt - DAY), fields);
  await markDone(backdateSpace(space, dueAt), id);
}

async function addActiveReminder(space: Space) {
  await addReminder(space, {
    title: faker.helpers.fake(TITLE_TEMPLATES),
    repeat: faker.helpers.arrayElement(['none', 'none', 'weekly', 'monthly'] as const),
    day: addDays(today(space.clock), faker.number.int({ min: 7, max: 90 })),
    time: `${faker.number.int({ min: 10, max: 20 })}:00`,
  });
}

export const seedReminders = (space: Space, size: SeedSize) =>
  runInTransaction(space, async (batch) => {
    for (let index = 0; index < size.doneReminderCount; index++) await addDoneReminder(batch);
    for (let index = 0; index < size.activeReminderCount; index++) await addActiveReminder(batch);
    await addSamples(batch);
  });

import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { recorderFor } from '../../../../test/support/insight-records';
import { insightsPhone } from '../../../../test/support/insights';
import { quietJob } from '../../../../test/support/phone';
import { addDays, DAY, daysUpTo, HOUR } from '../../../base/calendar';
import { dateFormats } from '../../../base/format';
import { dosesIn, logDose } from '../doses';
import { tickHabit } from '../habits';
import { saveProfile } from '../profiles';
import { csvLines } from './csv';
import { renderHealthReport } from './report';
import { writeCsv } from './tables';

async function exported({ space, profileId }, topic) {
  const chunks = [];
  await writeCsv(
    space,
    profileId,
    topic,
    { write: async (bytes) => chunks.push(bytes) },
    quietJob(),
  );
  return parse(Buffer.concat(chunks), { bom: true }).slice(1);
}

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  ' =1',
  '\t=1',
  '\r=1',
  '＝1',
  'a;=1',
  'a;"=1',
  'a\n=1',
  'a",=1',
])('the text %j starts no formula, whichever mark a spreadsheet splits at', (text) => {
  const line = csvLines([['x', text]]);
  for (const cell of [...parse(line)[0], ...line.split(/[;\t\r\n]/)])
    expect(cell).not.toMatch(/^[\s"]*[=+\-@＝]/);
});

test('expenses come out whole, in order, with refunds as numbers, and for one profile only', async () => {
  const me = await insightsPhone();
  const days = [-241, -122, -121, -120, -1].map((count) => addDays('2027-03-10', count));
  await me.spend({ amount: '1.234,5', refund: true, category: 'دواء', note: 'a "b", c' });
  for (const day of days) await me.spend({ day });
  await recorderFor(me.space, me.locale, await saveProfile(me.space, 'Mum')).spend({});
  const rows = await exported(me, 'expenses');
  expect(rows.pop()).toEqual(['2027-03-10', '-1234.5', 'GBP', 'دواء', 'a "b", c']);
  expect(rows.map(([day]) => day)).toEqual(days);
});

test('readings, doses and habits each have their table', async () => {
  const me = await insightsPhone();
  const { space, profileId } = me;
  await me.measure({ value1: '120/80' });
  await me.measure({ type: 'sleep', value1: '7,5', time: '07:00' });
  await tickHabit(space, await me.resolve({ name: '=Walk' }), '2026-01-01', true);
  await me.prescribe({});
  const [dose] = await dosesIn(space, profileId, daysUpTo('2027-03-10', 1));
  await logDose(space, dose, { status: 'taken', takenAt: space.clock.now() });

  expect(await exported(me, 'health')).toEqual([
    ['2027-03-10', '07:00', 'Sleep', '7.5', '', 'h', ''],
    ['2027-03-10', '08:00', 'Blood pressure', '120', '80', 'mmHg', ''],
  ]);
  expect(await exported(me, 'habits')).toEqual([['2026-01-01', "'=Walk", '7']]);
  expect(await exported(me, 'medications')).toEqual([
    ['2027-03-10', '10:00', 'Ramipril', '5 mg', 'taken', '2027-03-10 09:00'],
    ['2027-03-10', '22:00', 'Ramipril', '5 mg', 'upcoming', ''],
  ]);
});

test('the report gives doses, their changes and readings, and keeps all text as text', async () => {
  const { phone, space, profile, locale, prescribe, measure } = await insightsPhone();
  const name = '</title><script>"&';
  const id = await prescribe({ name });
  await measure({ value1: '140/90', note: name });
  phone.advance(DAY + HOUR);
  const range = daysUpTo('2027-03-11', 30);
  await logDose(space, (await dosesIn(space, profile.id, range))[2], {
    status: 'taken',
    takenAt: space.clock.now(),
  });
  await prescribe({ name, dose: name }, id);
  await measure({ value1: '120/80' });

  const formats = dateFormats(locale, space.clock);
  const page = await renderHealthReport(space, { ...profile, name }, range, { locale, formats });
  for (const fact of ['1 of 3 (33%)', 'Before: 5 mg · 10:00, 22:00', '130/85 mmHg', '<svg'])
    expect(page).toContain(fact);
  expect(page).not.toMatch(/<script|NaN|undefined/);
});

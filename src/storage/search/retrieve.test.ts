import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { retrieve } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { indexTexts } from '../../../test/support/search';

const NOTES = {
  passport: 'My passport expires in March 2029.',
  ferry: 'The couriers were meeting at the ferry terminal.',
  wifi: 'The guest WiFi is called Heron.',
  will: 'Will runs the print shop.',
  phone: 'Night desk: +44 20 7946 0958',
  german: 'Die Schlüssel liegen bei der Nachbarin.',
  spanish: 'El abogado guarda los contratos en Sevilla.',
  russian: 'Встреча с редактором перенесена на пятницу.',
  turkish: 'Toplantılarımız kütüphanede yapılıyor.',
  vietnamese: 'Số nhà của bác sĩ là mười hai.',
  arabic: 'تركت المفاتيح بالمدرسة القديمة.',
  hindi: 'दवाइयाँ रसोई की अलमारी में हैं।',
  chinese: '护照放在书房的抽屉里。',
  japanese: '会議は金曜日に大阪で行われます。',
  thai: 'กุญแจสำรองอยู่ใต้กระถางต้นไม้',
};

async function createIndex(texts) {
  const { space } = await unlockedPhone();
  await indexTexts(space, texts);
  const retrieveIds = async (question) =>
    (await retrieve(space.db, question, 10)).map(({ id }) => id);
  return { space, retrieveIds };
}

test('ranks the answering record first, across inflections and scripts', async () => {
  const { retrieveIds } = await createIndex(NOTES);
  const questions = {
    passport: 'When does my passport expire?',
    ferry: 'Where did the courier meet?',
    wifi: 'What’s the Wi-Fi?',
    phone: 'Whose number is 020 7946 0958?',
    german: 'Wer hat den Schlüssel?',
    spanish: '¿Dónde está el contrato?',
    russian: 'Когда встречу редактора?',
    turkish: 'Toplantı nerede?',
    vietnamese: 'Số nhà của anh ấy là gì?',
    arabic: 'ماذا يوجد في المدرسة؟',
    hindi: 'दवाई कहाँ है?',
    chinese: '我的护照在哪里？',
    japanese: '会議はどこですか',
    thai: 'กุญแจอยู่ที่ไหน',
  };
  for (const [expectedId, question] of Object.entries(questions))
    expect.soft((await retrieveIds(question))[0], question).toBe(expectedId);
});

test('matches a Latin word or a number inside unspaced text', async () => {
  const { retrieveIds } = await createIndex({ flight: '我坐SAS的航班从第47号登机口走' });
  expect([await retrieveIds('SAS?'), await retrieveIds('47?')]).toEqual([['flight'], ['flight']]);
});

test('treats a capitalized stop word as a name', async () => {
  const { retrieveIds } = await createIndex(NOTES);
  expect(await retrieveIds('Who is Will?')).toEqual(['will']);
});

test('returns nothing if no record contains a content word', async () => {
  const { retrieveIds } = await createIndex(NOTES);
  for (const question of ['Where is my bicycle?', 'What is the?', '我的自行车在哪？', '" * OR', ''])
    expect.soft(await retrieveIds(question), question).toEqual([]);
});

test('ranks a rare term above a frequent one', async () => {
  const frequent = range(80).map((index) => [`minutes-${index}`, 'Meeting notes of a meeting.']);
  const { retrieveIds } = await createIndex({
    rare: 'Call Okonkwo.',
    ...Object.fromEntries(frequent),
  });
  expect((await retrieveIds('When is the meeting with Okonkwo?'))[0]).toBe('rare');
});

test('returns at most `limit` records', async () => {
  const { retrieveIds } = await createIndex({ ...range(15).map(() => 'Invoice paid.') });
  expect(await retrieveIds('Which invoices are paid?')).toHaveLength(10);
});

test('returns a long record once, with its best passage', async () => {
  const filler = 'The ferry was late again. '.repeat(200);
  const { space } = await createIndex({ log: `${filler}The ferry captain is Ines. ${filler}` });
  expect(await retrieve(space.db, 'Who is the ferry captain?', 10)).toMatchObject([
    { id: 'log', passage: expect.stringContaining('Ines') },
  ]);
});

test('accepts a question with more terms than SQLite allows in a compound query', async () => {
  const { retrieveIds } = await createIndex(NOTES);
  const padding = range(2000).map((index) => String.fromCodePoint(0x3400 + index));
  expect(await retrieveIds(`passport ${padding.join('')}`)).toEqual(['passport']);
});

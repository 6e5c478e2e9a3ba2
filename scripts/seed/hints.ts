import { faker } from '@faker-js/faker/locale/en_GB';
import { saveHint } from '../../src/features/hints';
import type { Space } from '../../src/storage/space';
import type { SeedSize } from './sizes';
import { runInTransaction } from './space';

const SAMPLE_HINTS = [
  { site: 'Airline', username: 'amarsh', hint: 'Where the suitcase went without me, and the year' },
  { site: 'Bank', username: '40417729', hint: 'Grandad’s boat, then the old door number' },
  { site: 'Bike lock', username: '', hint: 'Tom’s birthday backwards' },
  { site: 'Electricity', username: 'alex@example.org', hint: 'The usual, with the cat’s name' },
  { site: 'Laptop', username: 'alex', hint: 'Second line of the song from the ferry' },
  { site: 'Library', username: 'E-118204', hint: 'First book I never gave back' },
  { site: 'Newsroom mail', username: 'a.marsh', hint: 'Six words, on the card in the atlas' },
  { site: 'Pharmacy', username: 'margaret.marsh', hint: 'Mum’s rose, and how many she planted' },
  { site: 'Tax account', username: '5820 4417', hint: 'What I said when I saw the first bill' },
];

const generateHint = () => ({
  site: faker.company.name(),
  username: faker.internet.username(),
  hint: faker.helpers.fake('The {{word.adjective}} {{word.noun}} from {{location.city}}'),
});

export const seedHints = (space: Space, { hintCount }: SeedSize) =>
  runInTransaction(space, async (batch) => {
    const generated = Array.from({ length: hintCount }, generateHint);
    for (const hint of [...generated, ...SAMPLE_HINTS]) await saveHint(batch, hint);
  });

import { faker } from '@faker-js/faker/locale/en_GB';
import { chunk, upperFirst } from 'es-toolkit';
import { HOUR } from '../../src/base/calendar';
import { labelNotes, noteTrash } from '../../src/features/notes';
import { parseMarkdown } from '../../src/features/notes/markdown/parse';
import { insertNotes } from '../../src/features/notes/notes';
import { fromPlainText } from '../../src/features/notes/plain-text';
import { notes as notesTable } from '../../src/storage/schema/notes';
import type { Space } from '../../src/storage/space';
import { SAMPLE_NOTES } from './sample-notes';
import type { SeedSize } from './sizes';
import { pickPastTimestamp } from './space';

const TITLE_TEMPLATES = [
  'Call with {{person.firstName}} {{person.lastName}}',
  'Trip to {{location.city}}',
  'Background on {{company.name}}',
  'Meeting in {{location.city}}',
  '{{food.dish}}',
];

const SENTENCE_TEMPLATES = [
  '{{person.firstName}} says that {{company.name}} signed the contract in {{date.month}}.',
  'Ask {{person.firstName}} about the {{word.noun}} before {{date.weekday}}.',
  'The office on {{location.street}} has no record of the {{word.adjective}} {{word.noun}}.',
  'The harbour at {{location.city}} was {{word.adjective}} all through {{date.month}}.',
  'They plan to {{word.verb}} the {{word.noun}}, but nobody will say when.',
  '{{word.adjective}} {{word.noun}}, according to {{person.lastName}}.',
];

/** The notes of one batch share a date and a colour. */
const NOTES_PER_BATCH = 50;

function generateNote(space: Space) {
  const generateSentence = () => upperFirst(faker.helpers.fake(SENTENCE_TEMPLATES));
  const generateParagraph = () =>
    faker.helpers.multiple(generateSentence, { count: { min: 1, max: 4 } }).join(' ');
  const paragraphs = faker.helpers.multiple(generateParagraph, { count: { min: 1, max: 5 } });
  return {
    id: space.newId(),
    title: faker.helpers.fake(TITLE_TEMPLATES),
    body: fromPlainText(paragraphs.join('\n')),
  };
}

export async function seedNotes(space: Space, { noteCount, trashedCount }: SeedSize) {
  const generated = Array.from({ length: noteCount + trashedCount }, () => generateNote(space));
  for (const batch of chunk(generated, NOTES_PER_BATCH)) {
    const ids = batch.map(({ id }) => id);
    await space.write((tx) => insertNotes(tx, batch, pickPastTimestamp(space)));
    await labelNotes(space, ids, {
      color: faker.helpers.arrayElement(notesTable.color.enumValues),
    });
  }
  const trashedIds = generated.slice(0, trashedCount).map(({ id }) => id);
  await noteTrash.put(space, trashedIds);

  // Oldest first, because search orders equal matches by the time of indexing.
  for (const [index, sample] of [...SAMPLE_NOTES.entries()].reverse()) {
    const { title, markdown, color = 'none', pinned = false } = sample;
    const note = { id: space.newId(), title, body: parseMarkdown(markdown) };
    const updatedAt = space.clock.now() - (1 + 6 * index ** 2) * HOUR;
    await space.write((tx) => insertNotes(tx, [note], updatedAt));
    await labelNotes(space, [note.id], { color, pinned });
  }
}

import { readFileSync } from 'node:fs';
import { MODEL_NAME, WORDS, writeRandomModel } from '../support/random-model';
import {
  getAnswer,
  getInferenceCalls,
  scriptModel,
  sendMessage,
  startWithNotes,
} from './support/assistant';
import { expect, MARKER, test } from './support/test';

const RANDOM_REPLY = new RegExp(`^((${WORDS.join('|')}) ){20}.*Written by ${MODEL_NAME}`);

// The device host reads PREVIEW_MODEL each time that the preview connects.
test.beforeEach(({}, testInfo) => {
  process.env.PREVIEW_MODEL = testInfo.outputPath('random.gguf');
  writeRandomModel(process.env.PREVIEW_MODEL, 1024);
});

test.afterEach(() => {
  delete process.env.PREVIEW_MODEL;
});

test('a corrupt model is deleted, and all four actions run on llama.cpp with a whole one', async ({
  app,
  dataFolder,
}) => {
  const longText = `${MARKER} ${'the board met again at the harbour '.repeat(150)}`;
  await startWithNotes(app, dataFolder, { Minutes: longText, Ferry: 'the ferry is at the port' });
  await scriptModel(app);
  await app.tap('Assistant');
  const truncatedModel = readFileSync(process.env.PREVIEW_MODEL).subarray(0, 100_000);
  await app.pick('Import a GGUF file', { [`${MARKER}.gguf`]: truncatedModel });
  await sendMessage(app, 'Where is the ferry?');
  await expect(app.heading('The model is not working')).toBeVisible();
  await app.tap('Delete model', 'Delete');
  await expect(app.button('Download')).toBeVisible();

  await app.pick('Import a GGUF file', [process.env.PREVIEW_MODEL]);
  await app.tap('New chat', /^Summarize note/, /^Minutes/);
  await expect(getAnswer(app, 0)).toContainText(RANDOM_REPLY, { timeout: 60_000 });
  expect((await getInferenceCalls(app)).prompts[0]).toContain('Part of a note');

  await app.tap('New chat', /^Fix grammar/, 'Choose a note', /^Ferry/);
  await expect(getAnswer(app, 0)).toContainText('The model could not check 1 passage.');

  await app.tap('New chat', /^Draft email/, 'Say what it is about');
  await sendMessage(app, 'Thank Omar');
  await expect(getAnswer(app, 0)).toContainText(RANDOM_REPLY);

  await app.tap('New chat');
  await sendMessage(app, 'Where is the ferry?');
  await expect(getAnswer(app, 0)).toContainText(RANDOM_REPLY);
  await expect(app.button('Ferry')).toBeVisible();
});

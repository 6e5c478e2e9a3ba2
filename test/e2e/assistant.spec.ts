import { filesUnder } from '../support/disk';
import { seedHousehold } from '../support/household';
import {
  getAnswer,
  getInferenceCalls,
  installModel,
  scriptModel,
  sendMessage,
  startWithNotes,
} from './support/assistant';
import { getNoteBody } from './support/notes';
import { expect, expectAccessible, MARKER, test } from './support/test';

/** Until the next restart, the model source sends `byteCount` bytes and then stalls. */
const stallDownloadAfter = (page, byteCount) =>
  page.evaluate((length) => {
    const { modelSource } = window.phone.device;
    const { open } = modelSource;
    modelSource.open = async (offset) => {
      if (offset === 0) return open(0, length);
      const { promise, resolve } = Promise.withResolvers();
      return { read: () => promise, close: async () => resolve(null) };
    };
  }, byteCount);

test('a long note is summarized in airplane mode @check-08', async ({ app, dataFolder }) => {
  const longText = `Opening ${MARKER}.\n${'The board met at the harbour again. '.repeat(500)}\nClosing.`;
  await startWithNotes(app, dataFolder, { Minutes: longText });
  await installModel(app);
  await scriptModel(app);
  await app.setPhoneState({ connection: 'none' });

  await app.tap('Assistant');
  await app.tap(/^Summarize note/, /^Minutes/);
  await expect(getAnswer(app, 0)).toContainText(/^This is a canned reply .* GGUF file\./);
  const { prompts } = await getInferenceCalls(app);
  expect(prompts.length).toBeGreaterThan(2);
  expect(prompts[0]).toContain('Opening');
  expect(prompts.at(-2)).toContain('Closing.');

  await app.tap('Copy');
  await expect.poll(async () => (await app.phoneState()).clipboard).toMatch(/^This is a canned/);
  await app.tap('Save as note', 'Back', 'Notes');
  await expect(app.button(/^Summary: Minutes/)).toBeVisible();
});

test('the download survives a pause and a kill, and Settings deletes the model', async ({
  app,
  page,
  dataFolder,
}) => {
  await startWithNotes(app, dataFolder, {});
  await app.setPhoneState({ connection: 'none' });
  await app.tap('Assistant');
  await expect(app.text('Connect to download once')).toBeVisible();
  await expect(app.text('one download of 2.1 KB')).toBeVisible();
  await expectAccessible(app);

  await stallDownloadAfter(page, 1000);
  await app.setPhoneState({ connection: 'cellular' });
  await app.tap('Download', /^Wi-Fi only/);
  await expect(app.text('Waiting for Wi-Fi')).toBeVisible();
  await app.setPhoneState({ connection: 'wifi' });
  await expect(app.text('1.0 KB of 2.1 KB')).toBeVisible();
  await app.tap('Pause', 'Resume', /^Any network/, 'Back');
  await expect(app.button('Downloading the model')).toBeVisible();
  await app.restart();
  await app.unlock();

  await app.tap('Settings', /^Delete model 2.1 KB on this phone$/, 'Delete');
  await expect(app.button(/^Get a model/)).toBeVisible();
  expect(filesUnder(dataFolder).filter((path) => /\.(gguf|part)$/.test(path))).toEqual([]);
});

test('questions get exact figures or cited sources, and a lock clears the chat', async ({
  app,
  page,
  dataFolder,
}) => {
  const replyWithMarkup = 'By ferry. [Tap](/elsewhere) <img src=x>';
  await startWithNotes(
    app,
    dataFolder,
    { Ferry: `Omar takes the ferry. ${MARKER}` },
    seedHousehold,
  );
  await page.evaluate(() => window.phone.setDate(Date.parse('2027-03-10T21:00:00Z')));
  await installModel(app);
  await scriptModel(app, [replyWithMarkup, null, null]);
  await app.tap('Assistant');

  await sendMessage(app, 'how much did I spend on food last month?');
  await expect(app.text(/^25.30 GBP$/)).toBeVisible();
  await expect(app.text('Expenses · Total · Food · Me · 1 Feb 2027 to 28 Feb 2027')).toBeVisible();
  await sendMessage(app, 'and in Paris?');
  await expect(app.text('I didn’t understand “paris”')).toBeVisible();
  await app.tap('Look in notes and files');
  await expect(app.text('found no match')).toBeVisible();

  await sendMessage(app, 'How does Omar travel?');
  await expect(getAnswer(app, 2)).toContainText(replyWithMarkup);
  await expectAccessible(app);
  await app.tap('Ferry');
  await expect(app.field('Title')).toHaveValue('Ferry');
  await app.tap('Back');

  await sendMessage(app, 'Does he like it?');
  await expect(app.text(/^Well$/)).toBeVisible();
  await app.tap('Stop', 'Try again');
  await expect.poll(async () => (await getInferenceCalls(app)).prompts).toHaveLength(3);
  await app.leaveFor(31_000);
  await app.unlock();
  await app.tap('Assistant');
  await expect(app.heading('Try asking')).toBeVisible();
  expect(await getInferenceCalls(app)).toMatchObject({ loadCount: 1, closeCount: 1 });
});

test('the note editor runs Fix grammar, Summarize and Draft email', async ({ app, dataFolder }) => {
  await startWithNotes(app, dataFolder, { Plan: `Then i saw teh ${MARKER}.` });
  await app.tap('Notes', /^Plan/, 'More', 'Fix grammar', 'Download', /^Wi-Fi only/);
  await app.role('checkbox', 'Change “i” to “I”').click();
  await expectAccessible(app);
  await app.tap('Apply 1 change');
  await expect(app.text('1 change made to the note')).toBeVisible();
  await app.tap('Back');
  await expect(getNoteBody(app)).toHaveText(`Then i saw the ${MARKER}.`);

  await app.tap('More', 'Summarize');
  await expect(app.text('Summarize “Plan”')).toBeVisible();
  await expect(getAnswer(app, 1)).toContainText('canned reply');
  await app.tap('Back', 'More', 'Draft email');
  await expect(app.text('Draft an email from “Plan”')).toBeVisible();
  await expect(getAnswer(app, 2)).toContainText('canned reply');
});

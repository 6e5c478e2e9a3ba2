/** Runs the four actions on the trained model in PREVIEW_MODEL. The assertions are loose, so read the printed answers. */
import { createLlamaInference } from '../../dev/stand-ins/node/llama-inference';
import { localModelSource } from '../../dev/stand-ins/node/model-source';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { runContractTest } from '../contracts/contract';
import inferenceContract from '../contracts/inference.contract';
import { getAnswer, installModel, sendMessage, startWithNotes } from '../e2e/support/assistant';
import { expect, test } from '../e2e/support/test';
import { DIARY, NOTES } from './notes';

/** Prints the answer at `index`. The assertion is soft, so that later answers are printed too. */
async function expectAnswer(app, index, expectedPattern) {
  await expect(getAnswer(app, index)).toBeVisible();
  const text = await getAnswer(app, index).innerText();
  console.log(`\n${text}\n`);
  expect.soft(text).toMatch(expectedPattern);
}

for (const [title, contractTest] of Object.entries(inferenceContract.tests)) {
  test(`Inference contract: ${title}`, async ({ dataFolder }) => {
    const inference = createLlamaInference(process.env.PREVIEW_MODEL);
    const ports = {
      ...createNodePhone(dataFolder).ports,
      inference,
      modelSource: localModelSource,
    };
    await runContractTest(contractTest, ports, {
      promptTester: async () => {},
      logMessage: console.log,
    });
  });
}

test.describe('in the preview', () => {
  test.beforeEach(async ({ app, dataFolder }) => {
    await startWithNotes(app, dataFolder, { ...NOTES, 'Flood diary': DIARY });
    await installModel(app);
    await app.tap('Assistant');
  });

  test('Summarize note, with a follow-up', async ({ app }) => {
    await app.tap(/^Summarize note/, /^Interview/);
    await expectAnswer(app, 0, /contract|Brightwater/);
    await sendMessage(app, 'When is her hearing?');
    await expectAnswer(app, 1, /April/);
  });

  test('Summarize a note that exceeds the window', async ({ app }) => {
    await app.tap(/^Summarize note/, /^Flood diary/);
    await expectAnswer(app, 0, /flood|water/);
  });

  test('Fix grammar', async ({ app }) => {
    await app.tap(/^Fix grammar/, 'Choose a note', /^Draft The/);
    await expectAnswer(app, 0, /received/);
  });

  test('Draft email', async ({ app }) => {
    await app.tap(/^Draft email/, 'Say what it is about');
    await sendMessage(app, 'Ask Viktor Lang to comment on the dredging contract by Friday');
    await expectAnswer(app, 0, /dredging/i);
  });

  test('Ask about my data, with a follow-up', async ({ app }) => {
    await sendMessage(app, 'Where am I meeting Omar?');
    await expectAnswer(app, 0, /Lisboa[^]*Meeting Omar/);
    await sendMessage(app, 'What is he bringing?');
    await expectAnswer(app, 1, /logbook/);
  });
});

import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { createTextNote } from '../../../src/features/notes';
import { expect, PIN } from './test';

/** Creates a space with the notes in `textsByTitle` and whatever `seedMore` adds, and unlocks it. */
export async function startWithNotes(app, dataFolder, textsByTitle, seedMore) {
  const phone = createNodePhone(dataFolder, { state: { timeZone: 'UTC' } });
  const { space, close } = await phone.setUp(PIN);
  for (const [title, text] of Object.entries(textsByTitle))
    await createTextNote(space, { title, text });
  await seedMore?.({ phone, space });
  await close();
  await app.restart();
  await app.unlock();
}

export async function sendMessage(app, text) {
  await app.field('Message').fill(text);
  await app.tap('Send');
}

/** Locates the chat's answer at `index` once it has completed, failed or been stopped. */
export const getAnswer = (app, index) =>
  app.page
    .getByRole('group', { name: 'Answer', exact: true })
    .and(app.page.locator('[aria-live=polite]'))
    .nth(index);

/** Starts on Home, downloads the bundled tiny model, and returns to Home. */
export async function installModel(app) {
  await app.tap('Assistant', 'Download', /^Wi-Fi only/);
  await expect(app.button('Send')).toBeVisible();
  await app.goHome();
}

/**
 * Makes the model return `replies` in order, and its own after them. A null reply streams "Well" and
 * blocks until Stop. Call it before the model loads; a restart undoes it.
 */
export const scriptModel = (app, replies = []) =>
  app.page.evaluate((remainingReplies) => {
    const { inference } = window.phone.device;
    const { load } = inference;
    const calls = { prompts: [], loadCount: 0, closeCount: 0 };
    window.inferenceCalls = calls;
    inference.load = async (...args) => {
      const model = await load(...args);
      let resolveStop;
      calls.loadCount++;
      return {
        ...model,
        async generate(messages, sampling, onText) {
          const isWarmUp = sampling.maxTokens === 1;
          if (!isWarmUp) calls.prompts.push(messages.map(({ content }) => content).join('\n'));
          if (isWarmUp || remainingReplies.length === 0)
            return model.generate(messages, sampling, onText);
          const reply = remainingReplies.shift();
          const text = reply ?? 'Well';
          onText(text);
          if (reply === null) await new Promise((resolve) => (resolveStop = resolve));
          return { text, isTruncated: false };
        },
        stop() {
          resolveStop?.();
          return model.stop();
        },
        close() {
          calls.closeCount++;
          return model.close();
        },
      };
    };
  }, replies);

/** Returns the calls that reached the inference port since `scriptModel`. */
export const getInferenceCalls = (app) => app.page.evaluate(() => window.inferenceCalls);

import { expect } from './test';

/** From Home: downloads the stand-in's tiny model, and goes back. */
export async function installModel(app) {
  await app.tap('Assistant', 'Download', /^Wi-Fi only/);
  await expect(app.button('Send')).toBeVisible();
  await app.goHome();
}

/**
 * Makes the model give these replies in turn, and its own after them. A null reply writes one word
 * and then waits for Stop. Call it before the model is first used; a restart undoes it.
 */
export const scriptModel = (app, script = []) =>
  app.page.evaluate((replies) => {
    const { inference } = window.phone.device;
    const { load } = inference;
    const seen = (window.modelSaw = { prompts: [], loads: 0, closes: 0 });
    inference.load = async (...args) => {
      const model = await load(...args);
      let stop = null;
      seen.loads++;
      return {
        ...model,
        async generate(messages, sampling, onText) {
          const isFirstToken = sampling.maxTokens === 1;
          if (!isFirstToken) seen.prompts.push(messages.map(({ content }) => content).join('\n'));
          if (isFirstToken || replies.length === 0)
            return model.generate(messages, sampling, onText);
          const text = replies.shift();
          onText(text ?? 'Well');
          if (text === null) await new Promise((resolve) => (stop = resolve));
          return { text: text ?? 'Well', cut: false };
        },
        stop: () => (stop?.(), model.stop()),
        close: () => (seen.closes++, model.close()),
      };
    };
  }, script);

/** What the inference port has been asked since `scriptModel`. */
export const modelSaw = (app) => app.page.evaluate(() => window.modelSaw);

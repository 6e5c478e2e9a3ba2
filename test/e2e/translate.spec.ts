import { chunk, unzip } from 'es-toolkit';
import { TEST_PACK_DIRECTORY } from '../../dev/stand-ins/node/assets';
import sentencePairs from '../../dev/test-packs/en-es/test.json';
import { installModel, scriptModel } from './support/assistant';
import { expect, expectAccessible, MARKER, test } from './support/test';

// Overrides the output of `npm run assets`, if it exists.
process.env.PREVIEW_LANGUAGES = TEST_PACK_DIRECTORY;

const formatParagraphs = (sentences) =>
  chunk(sentences, 10)
    .map((paragraph) => paragraph.join(' '))
    .join('\n\n');

async function expectTranslation(app, expectedText) {
  await app.tap('Translate', 'Copy');
  await expect.poll(async () => (await app.phoneState()).clipboard).toBe(expectedText);
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
});

test('text is translated directly and through English', async ({ app }) => {
  const [english, spanish] = unzip(sentencePairs).map(formatParagraphs);

  await test.step('untranslated text survives a lock', async () => {
    await app.tap('Tools', /^Translate/);
    await app.field('English text').fill(english);
    await app.tap('Lock');
    await app.unlock();
    await app.tap('Continue editing');
    await expect(app.field('English text')).toHaveValue(english);
  });

  await test.step('200 sentences keep their order and their paragraphs', async () => {
    await expectTranslation(app, spanish);
    await expect(app.button('Alternatives')).toHaveCount(0);
  });

  await test.step('a swap makes the translation the source', async () => {
    await app.tap('Swap languages');
    await expect(app.field('Spanish text')).toHaveValue(spanish);
  });

  await test.step('Arabic is right-to-left, and its missing pack is reported', async () => {
    await app.tap('Swap languages', 'Translate from English', /^Arabic/);
    await expect(app.field('Arabic text')).toHaveCSS('direction', 'rtl');
    await expect(app.text(/no pack for Arabic to English/)).toBeVisible();
  });

  await test.step('Chinese is translated to Spanish and saved as a note', async () => {
    const url = `https://example.org/${MARKER}`;
    await app.tap('Translate from Arabic', /^Chinese/);
    await app.field('Chinese text').fill(`老马看见红牛。白马有白桌子。\n${url}`);
    await expectTranslation(
      app,
      `El caballo viejo ve la vaca roja. El caballo blanco tiene la mesa blanca.\n${url}`,
    );
    await expectAccessible(app);
    await app.tap('Save to note', 'Back', 'Notes');
    await expect(app.text(/^El caballo viejo/)).toBeVisible();
  });
});

test('Translate adapts to the settings, Lockdown Mode and the model', async ({ app, page }) => {
  await installModel(app);
  await scriptModel(app, ['El perro halla a la niña mayor.']);

  await test.step('a language that is disabled in Settings is not offered', async () => {
    await app.tap('Settings', 'Language packs');
    await expect(app.text(/^Test packs only/)).toBeVisible();
    await expectAccessible(app);
    await app.role('switch', /^Chinese/).click();
    await app.goHome();
    await app.tap('Tools', /^Translate/, 'Translate from English');
    await expect(app.button(/^(Chinese|French)/)).toHaveText([/^French/]);
    await app.tap(/^English/);
  });

  await test.step('without WebAssembly, the error explains Lockdown Mode', async () => {
    const initScript = await page.addInitScript(() => delete globalThis.WebAssembly);
    await app.field('English text').fill('The dog finds the old girl.');
    await app.tap('Translate');
    await expect(app.text(/Lockdown Mode turns off/)).toBeVisible();
    await initScript.dispose();
  });

  await test.step('the assistant suggests alternatives', async () => {
    await app.tap('Translate', 'Alternatives');
    await expect(app.text('El perro halla a la niña mayor.')).toBeVisible();
  });
});

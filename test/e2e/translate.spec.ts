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

test('a 200-sentence text keeps every sentence and paragraph, and can be swapped', async ({
  app,
}) => {
  const [english, spanish] = unzip(sentencePairs).map(formatParagraphs);
  await app.tap('Tools', /^Translate/);
  await app.field('English text').fill(english);
  await expectTranslation(app, spanish);
  await expect(app.button('Alternatives')).toHaveCount(0);

  await app.tap('Swap languages');
  await expect(app.field('Spanish text')).toHaveValue(spanish);
  await app.tap('Translate from Spanish', /^Arabic/);
  await expect(app.field('Arabic text')).toHaveCSS('direction', 'rtl');
  await expect(app.text(/no pack for Arabic to English/)).toBeVisible();
});

test('Chinese is translated to Spanish through English and saved as a note', async ({ app }) => {
  const url = `https://example.org/${MARKER}`;
  await app.tap('Tools', /^Translate/, 'Translate from English', /^Chinese/);
  await app.field('Chinese text').fill(`老马看见红牛。白马有白桌子。\n${url}`);
  await expectTranslation(
    app,
    `El caballo viejo ve la vaca roja. El caballo blanco tiene la mesa blanca.\n${url}`,
  );
  await expectAccessible(app);

  await app.tap('Save to note');
  await app.goHome();
  await app.tap('Notes');
  await expect(app.text(/^El caballo viejo/)).toBeVisible();
});

test('a language that is disabled in Settings is not offered', async ({ app }) => {
  await app.tap('Settings', 'Language packs');
  await expect(app.text(/^Test packs only/)).toBeVisible();
  await expectAccessible(app);
  await app.role('switch', /^Chinese/).click();
  await app.goHome();
  await app.tap('Tools', /^Translate/, 'Translate from English');
  await expect(app.button(/^(Chinese|French)/)).toHaveText([/^French/]);
});

test('with a model installed, the assistant suggests alternatives', async ({ app }) => {
  await installModel(app);
  await scriptModel(app, ['El perro halla a la niña mayor.']);
  await app.tap('Tools', /^Translate/);
  await app.field('English text').fill('The dog finds the old girl.');
  await app.tap('Translate', 'Alternatives');
  await expect(app.text('El perro halla a la niña mayor.')).toBeVisible();
});

test('without WebAssembly, the error explains Lockdown Mode', async ({ app, page }) => {
  await page.addInitScript(() => delete globalThis.WebAssembly);
  await app.tap('Tools', /^Translate/);
  await app.field('English text').fill('The dog sees the cat.');
  await app.tap('Translate');
  await expect(app.text(/Lockdown Mode turns off/)).toBeVisible();
});

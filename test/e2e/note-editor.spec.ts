import { once } from 'node:events';
import { createServer } from 'node:net';
import { createNote, getNoteBody, importNoteFiles } from './support/notes';
import { expect, expectAccessible, MARKER, test } from './support/test';

async function exportMarkdown(app) {
  await app.tap('More', 'Export');
  return (await app.download(/^Markdown/)).bytes.toString();
}

const pasteData = (app, dataByMimeType) =>
  getNoteBody(app).evaluate((body, entries) => {
    const clipboardData = new globalThis.DataTransfer();
    for (const [type, value] of entries) clipboardData.setData(type, value);
    body.dispatchEvent(new globalThis.ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, Object.entries(dataByMimeType));

/** Toggles the toolbar's `format`, then types `text`. */
async function typeWithFormat(app, format, text) {
  const toggle = app.role('checkbox', format);
  const wasChecked = await toggle.isChecked();
  await toggle.click();
  await expect(toggle).toBeChecked({ checked: !wasChecked });
  await expect(getNoteBody(app)).toBeFocused();
  await app.page.keyboard.type(text);
}

async function startConnectionCounter() {
  let connectionCount = 0;
  const server = createServer((socket) => {
    connectionCount++;
    socket.destroy();
  });
  await once(server.unref().listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, getCount: () => connectionCount };
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Notes');
});

test('every toolbar format is applied and exported as Markdown', async ({ app, page }) => {
  await createNote(app, MARKER);
  await typeWithFormat(app, 'Heading 2', 'Plan\n');
  for (const format of ['Bold', 'Italic', 'Underline', 'Strikethrough', 'Code']) {
    await typeWithFormat(app, format, format);
    await typeWithFormat(app, format, ' ');
  }
  await page.keyboard.press('Enter');
  await typeWithFormat(app, 'Checklist', 'Call\n\n');
  await typeWithFormat(app, 'Numbered list', 'First\n\n');
  await typeWithFormat(app, 'Quote', 'Said\n\n');
  await typeWithFormat(app, 'Bulleted list', 'Parent\nSee ');
  await app.tap('Indent', 'Link');
  await app.field('Link address').fill('example.org');
  await app.tap('Save link');
  const checkbox = getNoteBody(app).getByRole('checkbox');
  await checkbox.check();
  await app.tap('Undo');
  await expect(checkbox).not.toBeChecked();
  await app.tap('Redo');
  await expectAccessible(app);

  expect((await exportMarkdown(app)).trim().split('\n\n')).toEqual([
    `# ${MARKER}`,
    '## Plan',
    '**Bold** *Italic* <u>Underline</u> ~~Strikethrough~~ `Code`',
    '- [x] Call',
    '1. First',
    '> Said',
    '- Parent\n  - See <https://example.org>',
  ]);
});

test('typed text is saved and searchable after Back, a lock and a kill', async ({ app, page }) => {
  async function reopenNote(expectedText) {
    await app.field('Search notes').fill(expectedText);
    await expect(app.button('Source').getByText(MARKER, { exact: true })).toBeVisible();
    await app.tap('Source');
    await expect(getNoteBody(app)).toHaveText(expectedText);
    await getNoteBody(app).click();
  }

  await createNote(app, 'Source');
  await page.keyboard.type(`${MARKER} back`);
  await app.tap('Back');
  await reopenNote(`${MARKER} back`);

  await page.keyboard.insertText(' lock');
  await expect(app.button('Undo')).toBeEnabled();
  await app.leaveFor(31_000);
  await app.unlock();
  await app.tap('Notes');
  await reopenNote(`${MARKER} back lock`);

  await page.keyboard.insertText(' kill');
  await expect(app.button('Undo')).toBeEnabled();
  await expect(app.text('Saved')).toBeVisible();
  await app.restart();
  await app.unlock();
  await app.tap('Notes');
  await reopenNote(`${MARKER} back lock kill`);
});

test('editing an imported note preserves every other block', async ({ app, page }) => {
  const blocks = [
    '---\ntags: [a]\n---',
    '# Page',
    'First',
    '<div>HTML</div>',
    '![007](map.png "North") [**`code`**](/a "Title") <kbd>K</kbd>',
    '```sh title="x"\nls\n```',
    '3. three\n   - [ ] task',
    '---',
    '| a | b |\n| :-: | --- |\n| 1 | 2 |',
  ];
  const markdown = `${blocks.join('\n\n')}\n`;
  await importNoteFiles(app, { 'Page.md': markdown });
  await app.tap('Page');
  await getNoteBody(app).getByText('First').click();
  await page.keyboard.type(' edited\nSecond');
  expect(await exportMarkdown(app)).toBe(markdown.replace('First', 'First edited\n\nSecond'));
});

test('the end of a long note can be edited before it has been laid out', async ({ app, page }) => {
  const markdown = `# Page\n\n${'Line\n\n'.repeat(700)}End\n`;
  await importNoteFiles(app, { 'Page.md': markdown });
  await app.tap('Page');
  await getNoteBody(app).locator('p').first().click();
  await getNoteBody(app).evaluate(async () => {
    // ProseMirror restores its own selection 20 ms after it gains focus.
    await new Promise((resolve) => setTimeout(resolve, 20));
    globalThis.getSelection().modify('move', 'forward', 'documentboundary');
  });
  await page.keyboard.type('ed');
  expect(await exportMarkdown(app)).toBe(markdown.replace('End', 'Ended'));
});

test('imported and pasted HTML stays inert until a link is confirmed', async ({ app, page }) => {
  const getOpenedLink = async () => (await app.phoneState()).openedLink;
  const { url, getCount } = await startConnectionCounter();
  const html = [
    `<img src="${url}/a.png" onerror="top.scriptRan=true">`,
    '<script>top.scriptRan=true</script>',
    `<iframe src="${url}"></iframe>`,
    `<link rel="stylesheet" href="${url}"><link rel="preconnect" href="${url}">`,
    `<b style="background:url(${url})"><a href="${url}">Pasted link</a></b>`,
  ].join('');
  await importNoteFiles(app, {
    'Page.md': `${html}\n\n![Map](${url}/map.png) [Script link](javascript:top.scriptRan=true)\n\nEnd`,
  });
  await app.tap('Page');
  const body = getNoteBody(app);
  await body.getByText('Script link').click();
  await expect(app.button('Remove link')).toBeVisible();
  await expect(app.button('Open link')).toHaveCount(0);

  await body.getByText('End', { exact: true }).click();
  await expect(app.button('Remove link')).toHaveCount(0);
  await pasteData(app, { 'text/html': html });
  await body.locator('a', { hasText: 'Pasted link' }).click();
  await app.tap('Open link');
  await expect(app.role('dialog', 'Open in another app?')).toContainText(url);

  expect(await page.evaluate('window.scriptRan')).toBeUndefined();
  expect(getCount()).toBe(0);
  expect(await getOpenedLink()).toBeFalsy();
  await app.tap('Open');
  await expect.poll(getOpenedLink).toBe(url);
});

test('cut and paste use the expiring clipboard and keep formatting', async ({ app, page }) => {
  const readClipboard = async () => (await app.phoneState()).clipboard;
  await createNote(app, '');
  await page.keyboard.type(`**${MARKER}**`);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+x');
  await expect.poll(readClipboard).toBe(MARKER);
  await expect(getNoteBody(app)).toHaveText('');

  await pasteData(app, { 'text/plain': MARKER });
  await expect(getNoteBody(app).locator('strong')).toHaveText(MARKER);
  await app.advance(31_000);
  await expect.poll(readClipboard).toBe('');
});

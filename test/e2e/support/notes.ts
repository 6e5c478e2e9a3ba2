/** Returns the locator of the editable body of the visible note. */
export const getNoteBody = (app) =>
  app.page
    .locator('iframe[title="Note editor"]:visible')
    .contentFrame()
    .getByRole('textbox', { name: 'Note text' });

/** From the notes list, opens a new note and focuses its body. */
export async function createNote(app, title) {
  await app.tap('New note');
  await app.field('Title').fill(title);
  await getNoteBody(app).click();
}

/** From the notes list, imports `contentsByName`. */
export async function importNoteFiles(app, contentsByName) {
  await app.tap('More');
  await app.pick('Import Markdown or text', contentsByName);
}

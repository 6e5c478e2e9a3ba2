import { openHeadlessTools } from '../../dev/stand-ins/node/tools';
import { sourceOf } from '../../src/base/bytes';
import { closing } from '../../src/base/closing';
import { addPage, listPages, saveScan } from '../../src/features/tools';
import { renderDocumentPhoto } from './support/document-photo';
import { expect, test } from './support/test';

const SAVE_OPTIONS = { name: 'Scan', folderId: null, language: 'en', shouldCreateNote: false };

const recognizePhoto = (dataDirectory, png) =>
  closing(openHeadlessTools(dataDirectory), async (tools) => {
    await addPage(tools, sourceOf(png));
    const { text } = await saveScan(tools, await listPages(tools.space, false), SAVE_OPTIONS);
    return text;
  });

test('a ruled table is recognized row by row', async ({ browser, dataFolder }) => {
  const rows = [
    'Steel 14 Harbour 204.50',
    'Cement 30 Quarry 88.00',
    'Crane 12 Carrier 930.25',
    'Survey 25 Office 410.00',
  ];
  const rowsHtml = rows.map((row) => `<tr><td>${row.replaceAll(' ', '<td>')}`).join('');
  const png = await renderDocumentPhoto(
    browser,
    `<style>td { border: 2px solid; padding: 4px 10px; font-size: 24px }</style>
    <table style="width: 100%; border-collapse: collapse">${rowsHtml}</table>`,
  );
  const text = await recognizePhoto(dataFolder, png);
  expect(text.match(/[\w.]+/g).join(' ')).toBe(rows.join(' '));
});

test('two columns are recognized one after the other', async ({ browser, dataFolder }) => {
  const columns = [
    'The harbour contract was signed in March. ',
    'Nobody told the council about the money. ',
  ].map((sentence) => sentence.repeat(5).trim());
  const png = await renderDocumentPhoto(
    browser,
    `<div style="display: flex; gap: 50px; font-size: 22px"><p>${columns.join('<p>')}</div>`,
  );
  const text = await recognizePhoto(dataFolder, png);
  expect(text.replace(/\s+/g, ' ')).toBe(columns.join(' '));
});

import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { TEST_PACK_DIRECTORY } from '../../dev/stand-ins/node/assets';
import { fetchLanguages } from '../../scripts/languages/fetch';
import { pinFile, startFileServer } from '../support/pinned-files';
import { expect, test } from './support/test';

const SENTENCES = {
  en: { sentence: 'The dog finds the old girl.', pattern: /dog.*girl/ },
  es: { sentence: 'El perro encuentra la niña vieja.', pattern: /perro.*niña/ },
};
const PATHS = ['en-es', 'es-en'].flatMap((packId) =>
  ['model.bin', 'lex.bin', 'vocab.spm'].map((fileName) => `${packId}/${fileName}`),
);

/** The en-es pack is valid, and the model of es-en is corrupt. */
function readContent(path) {
  if (path.endsWith('es-en/model.bin')) return Buffer.from('corrupt model');
  return readFileSync(join(TEST_PACK_DIRECTORY, 'en-es', basename(path)));
}

test('the manifest lists only the downloaded packs that the engine can run', async ({
  dataFolder,
}) => {
  const server = await startFileServer((request, response) =>
    response.end(readContent(request.url)),
  );
  const files = PATHS.map((path) => pinFile(path, readContent(path), server.origin));
  const logger = { showStatus() {}, logLine() {} };

  const result = fetchLanguages(dataFolder, files, SENTENCES, logger).finally(server.close);
  await expect(result).rejects.toThrow('Smoke test failed for packs: es-en');
  const { packs } = JSON.parse(readFileSync(join(dataFolder, 'index.json'), 'utf8'));
  expect(Object.keys(packs)).toEqual(['en-es']);
});

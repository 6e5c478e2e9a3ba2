/** Processes the pathological input named in argv. Exits non-zero on any error but a `Failure`. */
import { extname } from 'node:path';
import { Failure } from '../../../src/base/failure';
import { importContacts } from '../../../src/features/contacts';
import { importNotes } from '../../../src/features/notes';
import { withoutMetadata } from '../../../src/features/vault/metadata';
import { createSpace } from '../../../src/storage/slots';
import { launchApp, PIN } from '../harness/app';
import { INPUT_BUILDERS } from '../pathological-inputs';

/** Resolves to the failures that the owner would be shown. */
async function processInput({ session, vault, pickFile, runJob }, name) {
  const bytes = INPUT_BUILDERS[name]();
  const files = [pickFile(name, bytes)];
  const extension = extname(name).slice(1);
  switch (extension) {
    case 'vcf':
      return (await runJob((job) => importContacts(vault, files, job))).failed;
    case 'md':
    case 'txt':
      return (await runJob((job) => importNotes(session, files, job))).failures;
    default:
      withoutMetadata(bytes, `image/${extension}`);
      return [];
  }
}

async function main([directory, name]) {
  const app = await launchApp(directory);
  await createSpace(app.ports, PIN);
  await app.unlock();
  for (const { error } of await processInput(app, name))
    if (!(error instanceof Failure)) throw error;
  await app.lock();
}

void main(process.argv.slice(2));

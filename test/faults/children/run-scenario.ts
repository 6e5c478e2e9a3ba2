/**
 * Runs one scenario until the parent process kills it. Reads `{ name, directory, prepared,
 * writeIndex }` from stdin, and prints one JSON message per line.
 */
import { readFileSync, writeSync } from 'node:fs';
import { launchApp } from '../harness/app';
import { SCENARIOS } from '../scenarios';

/** If the parent's signal takes longer than this many further writes, the child signals itself. */
const MAX_EXTRA_WRITES = 3;

const sendMessage = (message) => writeSync(process.stdout.fd, `${JSON.stringify(message)}\n`);
const killSelf = () => process.kill(process.pid, 'SIGKILL');

async function main() {
  const { name, directory, prepared, writeIndex } = JSON.parse(readFileSync(0, 'utf8'));
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  const app = await launchApp(directory);
  if (scenario.initialState === 'unlocked') await app.unlock();

  let writeCount = 0;
  app.intercept = (operation, execute) => {
    if (operation.isWrite) {
      if (writeCount === writeIndex) sendMessage({ type: 'killRequest' });
      if (writeCount > writeIndex + MAX_EXTRA_WRITES) killSelf();
      writeCount++;
    }
    return execute();
  };
  const acknowledge = (label) => sendMessage({ type: 'acknowledgement', label });
  await scenario.run(app, { prepared, acknowledge });
  killSelf();
}

void main();

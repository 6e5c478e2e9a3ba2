/**
 * `npm run test:large` exports a 5 GB vault, restores it on a new install and compares every file's
 * hash. Peak memory must be about that of a vault a tenth of the size. It needs 11 GB of free disk.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAX_MEMORY_GROWTH_MIB = 64;

/** Each step runs in its own process, so that its peak memory is measured separately. */
function runStep(stepName, directory, vaultBytes) {
  const args = [join(__dirname, 'restore-steps.ts'), stepName, directory, vaultBytes];
  const options = { stdio: ['ignore', 'pipe', 'inherit'] };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', ...args], options));
}

function runRoundTrip(vaultBytes) {
  const directory = mkdtempSync(join(tmpdir(), 'toolkit-large-'));
  try {
    const { hashes: expectedHashes } = runStep('fillVault', directory, vaultBytes);
    const exportResult = runStep('exportVault', directory, vaultBytes);
    rmSync(join(directory, 'source'), { recursive: true });
    const restoreResult = runStep('restoreVault', directory, vaultBytes);
    assert.deepEqual(runStep('hashVault', directory, vaultBytes).hashes, expectedHashes);
    return {
      verifiedFiles: Object.keys(expectedHashes).length,
      exportSeconds: exportResult.seconds,
      exportPeakMiB: exportResult.peakMiB,
      restoreSeconds: restoreResult.seconds,
      restorePeakMiB: restoreResult.peakMiB,
    };
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

const small = runRoundTrip(0.5e9);
const large = runRoundTrip(5e9);
console.table({ '0.5 GB': small, '5 GB': large });
for (const metric of ['exportPeakMiB', 'restorePeakMiB']) {
  const growth = large[metric] - small[metric];
  assert.ok(growth <= MAX_MEMORY_GROWTH_MIB, `${metric} grew by ${growth}`);
}

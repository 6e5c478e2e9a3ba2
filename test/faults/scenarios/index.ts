/**
 * A scenario is one action of the owner's, run through the functions that its screen calls.
 *
 * - `initialState` is `notSetUp`, `locked` or `unlocked`.
 * - `hasEmptySpace` omits the sample records that the space otherwise starts with.
 * - `isLongJob` is true if the app can lock while it runs.
 * - `prepare(app)` adds the data that it needs. The result, which must be JSON, becomes `prepared`.
 * - `run(app, { prepared, acknowledge })` calls `acknowledge(label)` whenever the app reports
 *   something as saved, and throws the first error that the app would show.
 * - `unlockAfterRestart(app, outcome)` replaces the default unlock with `PIN`.
 * - `verify(app, outcome)` checks the restarted app. `outcome` has `prepared`, the `acknowledged`
 *   labels, the fault's `mode`, `isFatal` (the process was killed) and `isLastStepInDoubt` (the
 *   step after the last acknowledged one may have committed).
 * - `canBlock(operation)` selects the operations that can outlast a lock. Default: those on picks.
 * - `verifyDecoy(app)` adds checks for the decoy that is opened after a lock during `run`.
 */
import { backupScenarios } from './backup';
import { contactScenarios } from './contacts';
import { migrationScenarios } from './migration';
import { noteScenarios } from './notes';
import { protectionScenarios } from './protection';
import { transferScenarios } from './transfer';
import { vaultScenarios } from './vault';

export const SCENARIOS = [
  ...protectionScenarios,
  ...migrationScenarios,
  ...vaultScenarios,
  ...noteScenarios,
  ...contactScenarios,
  ...backupScenarios,
  ...transferScenarios,
];
